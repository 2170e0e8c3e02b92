import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { FigureAvatar } from '@/components/figure-avatar';
import { FigureName } from '@/components/figure-name';
import { Icon } from '@/components/icon';
import { LockBadge, useLockableLabel } from '@/components/lock-badge';
import { Touchable } from '@/components/touchable';
import { hasNamesake } from '@/dataset/dataset';
import type { Relative } from '@/dataset/relatives';
import { VerseChipList } from '@/features/verse/verse-chip';
import { colors, radii, spacing } from '@/theme';

import { useIsFigureLocked, useOpenFigure } from './use-open-figure';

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

  // The touchable lies behind the content, because a verse chip cannot be nested inside it.
  return (
    <View style={[cardStyles.row, styles.card]}>
      <Touchable aria-label={label} style={styles.background} onPress={() => openFigure(figure)} />
      <View aria-hidden style={styles.avatar}>
        <FigureAvatar figure={figure} />
        {isLocked && <LockBadge isOverlay />}
      </View>
      <View style={styles.content}>
        <View aria-hidden style={[styles.names, verseRefs.length > 1 && styles.fullWidth]}>
          <FigureName figure={figure} hasDisambiguator={isNamesake} />
          <AppText variant="caption" color="textSecondary">
            {role}
          </AppText>
        </View>
        <VerseChipList verseRefs={verseRefs} hasIcon={false} style={styles.verses} />
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, backgroundColor: 'transparent' },
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  avatar: { marginRight: spacing.xs, pointerEvents: 'none' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  names: { flexGrow: 1, flexBasis: 104, pointerEvents: 'none' },
  fullWidth: { flexBasis: '100%' },
  verses: { flexShrink: 1, pointerEvents: 'box-none' },
  chevron: { pointerEvents: 'none' },
});
