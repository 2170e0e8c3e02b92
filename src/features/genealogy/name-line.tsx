import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { getFigure } from '@/dataset/dataset';
import type { GenealogyName } from '@/dataset/types';
import { formatVerseRef } from '@/dataset/verse-ref';
import { useOpenFigure } from '@/features/figure/use-open-figure';
import { PassageSheet } from '@/features/verse/passage-sheet';
import { layout, spacing } from '@/theme';

interface NameLineProps {
  person: GenealogyName;
  caption?: string;
  /** Prints the book, for a verse that is not in the column's Gospel. */
  hasBookName?: boolean;
}

/** A name, which opens Figure Detail when it has a `figureId`, beside its verse. */
export function NameLine({ person, caption, hasBookName = false }: NameLineProps): ReactElement {
  const { t } = useTranslation(['genealogy', 'verse']);
  const openFigure = useOpenFigure();
  const [isPassageOpen, setIsPassageOpen] = useState(false);
  const { name, verseRef, figureId } = person;
  const reference = formatVerseRef(verseRef);
  const spokenName = caption === undefined ? name : t('captionedName', { name, caption });
  const label = (
    <>
      <AppText
        variant="name"
        color={figureId === null ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={1.4}
        style={styles.nameText}
      >
        {name}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </>
  );

  return (
    <View style={styles.line}>
      {figureId === null ? (
        <View style={styles.name}>{label}</View>
      ) : (
        <Touchable
          aria-label={t('nameLabel', { name: spokenName, reference })}
          style={styles.name}
          onPress={() => openFigure(getFigure(figureId))}
        >
          {label}
        </Touchable>
      )}
      <Touchable
        aria-label={t('verse:read', { reference })}
        style={[styles.verse, hasBookName && styles.verseWithBook]}
        onPress={() => setIsPassageOpen(true)}
      >
        <AppText variant="captionStrong" color="accent">
          {hasBookName ? reference : `${verseRef.chapter}:${verseRef.verseStart}`}
        </AppText>
      </Touchable>
      {isPassageOpen && (
        <PassageSheet verseRef={verseRef} onClose={() => setIsPassageOpen(false)} />
      )}
    </View>
  );
}

const touchTarget = { minHeight: layout.minTouchSize, justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: {
    ...touchTarget,
    flexGrow: 1,
    maxWidth: '100%',
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  nameText: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 12, lineHeight: 16 },
  verse: { ...touchTarget, minWidth: layout.minTouchSize, maxWidth: '100%', alignItems: 'center' },
  verseWithBook: { paddingHorizontal: spacing.sm },
});
