import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Figure } from '@/dataset/types';
import { colors, padOverhang, textStyles } from '@/theme';

import { AppText } from './app-text';

interface FigureNameProps {
  figure: Figure;
  hasDisambiguator?: boolean;
}

/** A name, followed in the same paragraph by its disambiguator in small type. */
export function FigureName({ figure, hasDisambiguator = true }: FigureNameProps): ReactElement {
  return (
    <AppText variant="name">
      {padOverhang(figure.name)}
      {hasDisambiguator && <Text style={styles.disambiguator}>{`  ${figure.disambiguator}`}</Text>}
    </AppText>
  );
}

const { fontFamily, fontSize } = textStyles.caption;

const styles = StyleSheet.create({
  disambiguator: { fontFamily, fontSize, color: colors.textMuted },
});
