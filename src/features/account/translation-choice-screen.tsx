import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyles } from '@/components/card-styles';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useToast } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import type { VerseRef } from '@/dataset/types';
import { formatVerseRef } from '@/dataset/verse-ref';
import { usePremiumGate } from '@/features/purchase/use-premium-gate';
import { useSaveTranslationId, useTranslationId } from '@/features/sync/use-preferences';
import { usePassage } from '@/features/verse/use-passage';
import type { TranslationId } from '@/services/api/api-types';
import { playSelectionHaptic } from '@/services/haptics';
import { colors, layout, spacing } from '@/theme';

const TRANSLATION_IDS: TranslationId[] = ['web', 'kjv', 'asv'];
/** Each of the translations words this verse differently. */
const SAMPLE_VERSE_REF: VerseRef = { book: 'PSA', chapter: 23, verseStart: 1, verseEnd: null };

export function TranslationChoiceScreen(): ReactElement {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const runWithPremium = usePremiumGate();
  const selectedId = useTranslationId();
  const saveTranslationId = useSaveTranslationId();
  // The Paywall can run `selectTranslation` in a session that started after the tap.
  const saveTranslationIdRef = useRef(saveTranslationId);
  useLayoutEffect(() => {
    saveTranslationIdRef.current = saveTranslationId;
  }, [saveTranslationId]);

  function selectTranslation(translationId: TranslationId): void {
    playSelectionHaptic();
    saveTranslationIdRef
      .current(translationId)
      .catch(() => showToast({ message: t('translation.saveFailed'), isError: true }));
  }

  return (
    <Screen>
      <ScreenHeader title={t('translation.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="textSecondary">
          {t('translation.message', { reference: formatVerseRef(SAMPLE_VERSE_REF) })}
        </AppText>
        <View role="radiogroup" style={styles.options}>
          {TRANSLATION_IDS.map((id) => (
            <TranslationOption
              key={id}
              translationId={id}
              isSelected={id === selectedId}
              onSelect={() =>
                runWithPremium({ feature: 'translations' }, () => selectTranslation(id))
              }
            />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

interface TranslationOptionProps {
  translationId: TranslationId;
  isSelected: boolean;
  onSelect: () => void;
}

function TranslationOption({
  translationId,
  isSelected,
  onSelect,
}: TranslationOptionProps): ReactElement {
  const { t } = useTranslation(['account', 'verse']);
  const { data: passage, isFetching } = usePassage(SAMPLE_VERSE_REF, translationId);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[cardStyles.card, styles.option, isSelected && styles.selectedOption]}
      onPress={onSelect}
    >
      <View style={styles.optionHeader}>
        <View style={cardStyles.rowText}>
          <AppText variant="bodyStrong">{t(`verse:translationName.${translationId}`)}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`translation.description.${translationId}`)}
          </AppText>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      </View>
      <AppText
        variant={passage ? 'prose' : 'meaning'}
        color={passage ? 'textPrimary' : 'textMuted'}
      >
        {passage?.text ?? t(isFetching ? 'verse:loading' : 'verse:unavailable')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: layout.screenPadding, paddingTop: spacing.sm },
  options: { gap: spacing.md },
  option: { gap: spacing.md, borderWidth: 1.5, borderColor: colors.surface },
  selectedOption: { borderColor: colors.accent },
  optionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
