import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { findFigure } from '@/dataset/dataset';
import { FigureIdAvatar } from '@/features/study/shared/figure-id-avatar';
import { colors, radii } from '@/theme';

interface SetFigureSummaryProps {
  figureId: string;
  /** One-based. */
  position: number;
  /** The field of the figure that is displayed under the name. */
  detail: 'role' | 'disambiguator';
}

/** The content of a set's row: a numbered avatar, the name and one detail. */
export function SetFigureSummary({
  figureId,
  position,
  detail,
}: SetFigureSummaryProps): ReactElement {
  const { t } = useTranslation('study');
  const figure = findFigure(figureId);
  return (
    <>
      <View>
        <FigureIdAvatar figureId={figureId} size={42} />
        <View style={styles.badge}>
          <AppText
            variant="bodyStrong"
            color="onAccent"
            allowFontScaling={false}
            style={styles.position}
          >
            {position}
          </AppText>
        </View>
      </View>
      <View style={cardStyles.rowText}>
        <AppText variant="name" testID="set-figure-name">
          {figure?.name ?? t('unknownFigure')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {figure?.[detail] ?? t('unknownFigureHint')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    left: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  position: { fontSize: 11, lineHeight: 14 },
});
