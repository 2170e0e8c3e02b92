import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { Notice } from '@/components/notice';
import { SectionLabel } from '@/components/section-label';
import { spacing } from '@/theme';

import type { TieDescription } from './describe-kinship';

interface TieSummaryProps {
  ties: TieDescription[];
  selectedTie: TieDescription;
  onSelect: (tie: TieDescription) => void;
}

/** Introduces the selected tie's chain, and switches between ties when there are several. */
export function TieSummary({ ties, selectedTie, onSelect }: TieSummaryProps): ReactElement {
  const { t } = useTranslation('kinship');
  const { chain, explanation, caveats } = selectedTie;
  return (
    <>
      <SectionLabel>{t('chainTitle', { count: chain.length })}</SectionLabel>
      {ties.length > 1 && (
        <ChipGroup role="tablist" style={styles.block}>
          {ties.map((tie) => (
            <Chip
              key={tie.label}
              role="tab"
              aria-selected={tie === selectedTie}
              label={tie.label}
              variant={tie === selectedTie ? 'selected' : 'neutral'}
              onPress={() => onSelect(tie)}
            />
          ))}
        </ChipGroup>
      )}
      {explanation.length > 0 && (
        <AppText variant="prose" style={styles.block}>
          {explanation.join(' ')}
        </AppText>
      )}
      {caveats.length > 0 && <Notice message={caveats.join(' ')} style={styles.block} />}
    </>
  );
}

const styles = StyleSheet.create({
  block: { marginBottom: spacing.md },
});
