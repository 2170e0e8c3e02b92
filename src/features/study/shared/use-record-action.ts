import { useRef } from 'react';

import { useToast } from '@/components/toast';
import { useSaveErrorMessage } from '@/features/sync/use-sync-messages';

interface RecordAction {
  /** A local write of a note or study set. */
  write: () => Promise<void>;
  successMessage: string;
  onSuccess?: () => void | Promise<void>;
  /** Receives the failure's user-facing text. Defaults to an error toast. */
  onError?: (message: string) => void;
}

/**
 * Returns a function that runs `write` and reports its outcome. A call during a running action is
 * ignored, so a double tap writes once.
 */
export function useRecordAction(): (action: RecordAction) => Promise<void> {
  const showToast = useToast();
  const getSaveErrorMessage = useSaveErrorMessage();
  const isRunningRef = useRef(false);
  const showErrorToast = (message: string): void => showToast({ message, isError: true });

  return async ({ write, successMessage, onSuccess, onError = showErrorToast }) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await write();
      showToast({ message: successMessage });
      await onSuccess?.();
    } catch (error) {
      onError(getSaveErrorMessage(error));
    } finally {
      isRunningRef.current = false;
    }
  };
}
