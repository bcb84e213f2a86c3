import { showErrorToast } from '@/components/feedback/toast';
import { useDataStore } from '@/state/DataProvider';

/** The returned function shows `message` and, for a failed read, opens the recovery screen. */
export function useErrorReporter(message: string): (error: unknown) => void {
  const reportReadError = useDataStore((state) => state.reportReadError);
  return (error) => {
    showErrorToast(message);
    reportReadError(error);
  };
}
