import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { getFigure } from '@/dataset/dataset';
import type { GenealogyName } from '@/dataset/types';
import { colors, radii, sexColors, spacing } from '@/theme';

import type { NameCell } from './comparison-rows';
import { NameLine } from './name-line';

interface NameCardProps {
  cell: NameCell;
  /** True when both Gospels name this person. */
  isShared: boolean;
}

/** One generation of one list. Like a tree node, it is blue when the person is a figure. */
export function NameCard({ cell, isShared }: NameCardProps): ReactElement {
  const { t } = useTranslation('genealogy');
  const { figureId, entryId, mother, groupPositions } = cell;
  const isOmitted = entryId === null;
  const isNode = figureId !== null && !isOmitted;
  return (
    <View>
      <View
        style={[
          styles.card,
          isNode && styles.node,
          isShared && styles.shared,
          isOmitted && styles.omitted,
        ]}
      >
        {isNode && (
          <LinearGradient colors={sexColors.male.gradient} style={StyleSheet.absoluteFill} />
        )}
        <NameLine
          person={cell}
          caption={isOmitted ? t('omitted') : undefined}
          hasBookName={isOmitted}
        />
        {mother && <MotherLine mother={mother} />}
      </View>
      {groupPositions.length > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="onAccent"
            maxFontSizeMultiplier={1.2}
            style={styles.badgeText}
          >
            {groupPositions.join(' · ')}
          </AppText>
        </View>
      )}
    </View>
  );
}

function MotherLine({ mother }: { mother: GenealogyName }): ReactElement {
  const { t } = useTranslation('genealogy');
  const name = mother.figureId === null ? mother.name : getFigure(mother.figureId).name;
  const caption = name === mother.name ? t('mother') : t('unnamedMother', { name });
  return (
    <View style={styles.mother}>
      <NameLine person={mother} caption={caption} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceLow,
  },
  node: { borderColor: sexColors.male.border },
  shared: { borderColor: colors.accent },
  omitted: { borderStyle: 'dashed', borderColor: colors.edge, backgroundColor: colors.background },
  mother: {
    borderTopWidth: 1,
    borderTopColor: sexColors.female.border,
    backgroundColor: sexColors.female.gradient[0],
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    left: -6,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  badgeText: { fontSize: 11 },
});
