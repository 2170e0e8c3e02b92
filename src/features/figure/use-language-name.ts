import { useTranslation } from 'react-i18next';

import type { Figure } from '@/dataset/types';

export function useLanguageName(figure: Figure): string {
  const { t } = useTranslation('figure');
  return figure.languageName ?? t(`language.${figure.language}`);
}
