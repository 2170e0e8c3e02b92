import { useTranslation } from 'react-i18next';

import { findFigure, hasNamesake } from '@/dataset/dataset';

/** Returns an unambiguous name for `figureId`, which this dataset version may not contain. */
export function useFigureName(figureId: string): string {
  const { t } = useTranslation(['study', 'common']);
  const figure = findFigure(figureId);
  if (figure === undefined) return t('unknownFigure');
  const { name, disambiguator } = figure;
  return hasNamesake(figure) ? t('common:figureName', { name, disambiguator }) : name;
}
