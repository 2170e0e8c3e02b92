import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import type { Draft } from '@/features/sync/use-draft';

interface UnsavedChangesOptions<Input> {
  /** The editor's content, memoized. Null when it equals the saved record. */
  unsavedInput: Input | null;
  draft: Draft<Input>;
  /** When false, the editor closes without a dialog and its draft stays stored. */
  canSave?: boolean;
}

interface UnsavedChanges {
  discardDialog: ReactElement | null;
  /** Clears the draft, then dispatches `action` without asking for confirmation. */
  closeEditor: (action: NavigationAction) => Promise<void>;
}

/** Stores `unsavedInput` as a draft, and asks for confirmation before navigation discards it. */
export function useUnsavedChanges<Input>({
  unsavedInput,
  draft: { draft: storedDraft, saveDraft, clearDraft },
  canSave = true,
}: UnsavedChangesOptions<Input>): UnsavedChanges {
  const { t } = useTranslation('study');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);
  // A draft that failed to load was never offered, so an untouched editor must not clear it.
  const ownsDraftRef = useRef(storedDraft !== null);

  useEffect(() => {
    if (isClosingRef.current) return;
    if (unsavedInput !== null) {
      ownsDraftRef.current = true;
      saveDraft(unsavedInput);
    } else if (ownsDraftRef.current) {
      void clearDraft();
    }
  }, [unsavedInput, saveDraft, clearDraft]);

  usePreventRemove(canSave && unsavedInput !== null, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const closeEditor = async (action: NavigationAction): Promise<void> => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    setBlockedAction(null);
    if (ownsDraftRef.current) await clearDraft();
    // The user may have navigated back during the write.
    if (navigation.isFocused()) navigation.dispatch(action);
  };

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => void closeEditor(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, closeEditor };
}
