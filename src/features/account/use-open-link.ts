import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

/** Returns a function that opens `url` in the browser and reports a failure in a toast. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('account');
  const showToast = useToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: t('linkFailed'), isError: true }));
  };
}

export function useOpenLegalPage(): (page: 'privacy' | 'terms') => void {
  const { serverUrl } = useServices();
  const openLink = useOpenLink();
  return (page) => openLink(`${serverUrl}/${page}`);
}
