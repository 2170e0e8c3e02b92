import { Cardo_400Regular } from '@expo-google-fonts/cardo/400Regular';
import { Cardo_400Regular_Italic } from '@expo-google-fonts/cardo/400Regular_Italic';
import { Cardo_700Bold } from '@expo-google-fonts/cardo/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { fonts } from './typography';

/** Font files by family name. Each weight has its own import, so no other weight is bundled. */
export const fontAssets = {
  [fonts.serif]: Cardo_400Regular,
  [fonts.serifItalic]: Cardo_400Regular_Italic,
  [fonts.serifBold]: Cardo_700Bold,
  [fonts.sans]: Inter_400Regular,
  [fonts.sansMedium]: Inter_500Medium,
  [fonts.sansSemiBold]: Inter_600SemiBold,
};
