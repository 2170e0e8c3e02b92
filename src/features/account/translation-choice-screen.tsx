import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function TranslationChoiceScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="TranslationChoiceScreen" />
    </Screen>
  );
}
