import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { FigureAvatar } from '@/components/figure-avatar';
import { Icon } from '@/components/icon';
import { LockBadge, useLockableLabel } from '@/components/lock-badge';
import { Touchable } from '@/components/touchable';
import { hasNamesake } from '@/dataset/dataset';
import type { Relative } from '@/dataset/relatives';
import { VerseChipList } from '@/features/verse/verse-chip';
import { layout, spacing } from '@/theme';

import { useIsFigureLocked, useOpenFigure } from './use-open-figure';

const AVATAR_SIZE = 40;

/** One verse sits beside the name, and several sit under it. */
export function RelativeCard({ relative }: { relative: Relative }): ReactElement {
  const { t } = useTranslation(['figure', 'common']);
  const openFigure = useOpenFigure();
  const { figure, verseRefs } = relative;
  const isLocked = useIsFigureLocked()(figure);
  const role = t(`relativeRole.${relative.role}`);
  const isNamesake = hasNamesake(figure);
  const name = isNamesake
    ? t('common:figureName', { name: figure.name, disambiguator: figure.disambiguator })
    : figure.name;
  const label = useLockableLabel(t('relativeLabel', { role, name }), isLocked);
  const hasSeveralVerses = verseRefs.length > 1;

  return (
    <View style={[cardStyles.row, styles.card]}>
      <Touchable
        aria-label={label}
        style={[styles.person, hasSeveralVerses && styles.fullWidth]}
        onPress={() => openFigure(figure)}
      >
        <View>
          <FigureAvatar figure={figure} size={AVATAR_SIZE} />
          {isLocked && <LockBadge isOverlay />}
        </View>
        <View style={styles.names}>
          <AppText variant="bodyStrong">
            {figure.name}
            {isNamesake && (
              <AppText variant="caption" color="textMuted">{`  ${figure.disambiguator}`}</AppText>
            )}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {role}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Touchable>
      <VerseChipList
        verseRefs={verseRefs}
        hasIcon={false}
        style={hasSeveralVerses && styles.indentedVerses}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexWrap: 'wrap', rowGap: 0, columnGap: spacing.sm },
  person: {
    flexGrow: 1,
    flexBasis: 150,
    minHeight: layout.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  names: { flex: 1 },
  indentedVerses: { flexShrink: 1, marginLeft: AVATAR_SIZE + spacing.md },
});
