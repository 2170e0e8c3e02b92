import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { Icon } from '@/components/icon';
import type { GenealogyNote } from '@/dataset/types';
import { VerseChipList } from '@/features/verse/verse-chip';
import { colors, spacing } from '@/theme';

const KINDS = {
  observation: { icon: 'book-outline', color: 'accent' },
  interpretation: { icon: 'bulb-outline', color: 'textSecondary' },
} as const;

export function NoteCard({ note }: { note: GenealogyNote }): ReactElement {
  const { t } = useTranslation('genealogy');
  const { kind, title, text, verseRefs } = note;
  const { icon, color } = KINDS[kind];
  const kindName = t(`noteKind.${kind}`);
  return (
    <View style={styles.row}>
      <View
        style={[cardStyles.card, styles.card, kind === 'interpretation' && styles.interpretation]}
      >
        <View
          accessible
          role="heading"
          aria-label={t('noteLabel', { kind: kindName, title })}
          style={styles.heading}
        >
          <View style={styles.kind}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="overline" color={color} style={cardStyles.rowText}>
              {kindName}
            </AppText>
          </View>
          <AppText variant="name">{title}</AppText>
        </View>
        <AppText color="textSecondary" selectable style={styles.text}>
          {text}
        </AppText>
        <VerseChipList verseRefs={verseRefs} hasIcon={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  interpretation: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
    backgroundColor: colors.surfaceLow,
  },
  heading: { gap: spacing.xs },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { fontSize: 15, lineHeight: 22 },
});
