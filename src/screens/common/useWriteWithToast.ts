import { showSuccessToast } from '@/components/feedback/toast';
import { useWriteData } from '@/state/DataProvider';
import type { WriteOperation } from '@/state/dataStore';

/** Returns whether the write succeeded. The caller reports a failure. */
type WriteWithToast = (
  operation: WriteOperation,
  successMessage: string,
  onUndo?: () => void,
) => boolean;

export function useWriteWithToast(): WriteWithToast {
  const writeData = useWriteData();
  return (operation, successMessage, onUndo) => {
    const isWritten = writeData(operation);
    if (isWritten) {
      showSuccessToast(successMessage, onUndo);
    }
    return isWritten;
  };
}
