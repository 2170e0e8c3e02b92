import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/icon-button';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Rendered while the keyboard is open. The iPhone keyboard has no key that closes it. */
export function HideKeyboardButton(): ReactElement | null {
  const { t } = useTranslation('notes');
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  if (!isKeyboardVisible) return null;
  return (
    <IconButton
      icon="chevron-down"
      color="textSecondary"
      label={t('editor.hideKeyboard')}
      onPress={() => Keyboard.dismiss()}
    />
  );
}
