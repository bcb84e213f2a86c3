import { usePickDateRange } from '@/components/date/usePickDateRange';
import { showErrorToast } from '@/components/feedback/toast';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { serializeCsv } from '@/logic/csv';
import type { DateRange } from '@/logic/dates';
import { ENTRY_TYPES } from '@/logic/entries';
import { getMonthRange } from '@/logic/periods';
import { useServices } from '@/state/ServicesContext';
import { waitForNextFrame } from '@/state/useExclusiveTask';
import { useRepository } from '@/state/useRepository';
import { useToday } from '@/state/useToday';

import { useErrorReporter } from '../common/useErrorReporter';
import { useShareOutcome } from '../common/useShareOutcome';

/** The returned function asks for a date range and shares its entries as a CSV file. */
export function useExportSpreadsheet(): () => Promise<void> {
  const { files } = useServices();
  const { translate, moneyFormat } = useLocalizer();
  const repository = useRepository();
  const today = useToday();
  const pickDateRange = usePickDateRange();
  const showShareOutcome = useShareOutcome();
  const reportExportError = useErrorReporter(translate('export.failed'));

  function pickExportRange(): Promise<DateRange | null> {
    const { dateRange } = repository.getEntryStatistics();
    return pickDateRange({
      title: translate('export.spreadsheet'),
      confirmLabel: translate('export.csv'),
      today,
      initialRange: getMonthRange(today),
      extraPreset: dateRange ? { label: translate('date.allRecords'), dateRange } : undefined,
    });
  }

  async function exportSpreadsheet(): Promise<void> {
    const dateRange = await pickExportRange();
    if (!dateRange) {
      return;
    }
    await waitForNextFrame();
    const entries = repository.listEntries({ types: ENTRY_TYPES, dateRange }).reverse();
    if (entries.length === 0) {
      showErrorToast(translate('export.noEntries'));
      return;
    }
    const text = serializeCsv(entries, {
      ...moneyFormat,
      categories: repository.listCategories(),
      translateKey: translate,
    });
    const baseName = `doughbook-${dateRange.start}_${dateRange.end}`;
    showShareOutcome(await files.shareFile({ baseName, format: 'csv', text }));
  }

  return () => exportSpreadsheet().catch(reportExportError);
}
