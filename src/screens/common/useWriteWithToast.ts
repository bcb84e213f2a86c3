import { showSuccessToast, type ToastOptions } from '@/components/feedback/toast';
import { useWriteData } from '@/state/DataProvider';
import type { WriteOperation } from '@/state/dataStore';

/** Returns whether the write succeeded. The caller reports a failure. */
type WriteWithToast = (
  operation: WriteOperation,
  successMessage: string,
  toastOptions?: ToastOptions,
) => boolean;

export function useWriteWithToast(): WriteWithToast {
  const writeData = useWriteData();
  return (operation, successMessage, toastOptions) => {
    const isWritten = writeData(operation);
    if (isWritten) {
      showSuccessToast(successMessage, toastOptions);
    }
    return isWritten;
  };
}
