import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import type { VerseRef } from '@/dataset/types';
import { formatVerseRef } from '@/dataset/verse-ref';
import { useTranslationId } from '@/features/sync/use-preferences';
import { usePassage } from '@/features/verse/use-passage';
import { colors, layout, radii, spacing, textStyles } from '@/theme';

import { getVerseSize, scaleText, SLIDE_TEXT, type Size } from './slide-metrics';

interface KeyVerseProps {
  verseRef: VerseRef;
  /** The space that the verse and its reference should fit. */
  area: Size;
  textScale: number;
}

export function KeyVerse({ verseRef, area, textScale }: KeyVerseProps): ReactElement {
  const { t } = useTranslation('teaching');
  const translation = useTranslationId().toUpperCase();
  const { data: passage, isFetching, refetch } = usePassage(verseRef);
  const reference = formatVerseRef(verseRef);
  // Small phones keep the base size, because the reference is already the smallest text.
  const referenceScale = Math.max(1, textScale);

  if (passage === undefined) {
    return (
      <VerseStatus
        reference={reference}
        scale={referenceScale}
        isLoading={isFetching}
        onRetry={() => void refetch()}
      />
    );
  }

  const referenceSize = scaleText(SLIDE_TEXT.reference, referenceScale);
  const verseArea = { ...area, height: area.height - referenceSize.lineHeight };
  return (
    <View accessible>
      <AppText variant="prose" style={getVerseSize(passage.text, verseArea, textScale)}>
        {passage.text}
      </AppText>
      <AppText color="textMuted" style={referenceSize}>
        {t('verseSource', { reference, translation })}
      </AppText>
    </View>
  );
}

interface VerseStatusProps {
  reference: string;
  scale: number;
  isLoading: boolean;
  onRetry: () => void;
}

/** Keeps the reference prominent, so that the class can read the verse from a printed Bible. */
function VerseStatus({ reference, scale, isLoading, onRetry }: VerseStatusProps): ReactElement {
  const { t } = useTranslation(['verse', 'common']);
  return (
    <View style={styles.status}>
      <Icon name={isLoading ? 'book-outline' : 'cloud-offline-outline'} color="textMuted" />
      <View accessible style={styles.statusText}>
        <AppText variant="heading" style={scaleText(textStyles.heading, scale)}>
          {reference}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          style={scaleText(textStyles.caption, scale)}
        >
          {t(isLoading ? 'loading' : 'unavailable')}
        </AppText>
      </View>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      ) : (
        <IconButton icon="refresh" label={t('common:retry')} color="accent" onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  statusText: { flex: 1 },
  spinner: { width: layout.minTouchSize },
});
