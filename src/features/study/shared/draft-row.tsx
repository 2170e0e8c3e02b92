import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Touchable } from '@/components/touchable';
import { colors } from '@/theme';

interface DraftRowProps {
  preview: string;
  onPress: () => void;
}

export function DraftRow({ preview, onPress }: DraftRowProps): ReactElement {
  const { t } = useTranslation('study');
  return (
    <Touchable style={[cardStyles.row, styles.row]} onPress={onPress}>
      <IconTile icon="create-outline" />
      <View style={cardStyles.rowText}>
        <AppText variant="captionStrong" color="accent">
          {t('draft.label')}
        </AppText>
        <AppText numberOfLines={1}>{preview.trim() || t('draft.untitled')}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
    backgroundColor: colors.surfaceLow,
  },
});
