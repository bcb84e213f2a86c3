import type { FormSubmission } from '@/components/form/useFormSubmission';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { applyCurrency } from '@/logic/currencyChange';
import { MAX_AMOUNT } from '@/logic/limits';
import { formatMoney } from '@/logic/numberFormat';
import type { Currency } from '@/logic/settings';
import { useDataStore, useSettings } from '@/state/DataProvider';
import type { WriteOperation } from '@/state/dataStore';
import { useRepository } from '@/state/useRepository';

import { useWriteWithToast } from '../common/useWriteWithToast';

export function useSaveCurrency({
  submitForm,
  showError,
}: FormSubmission): (currency: Currency) => void {
  const { translate, language } = useLocalizer();
  const settings = useSettings();
  const repository = useRepository();
  const writeWithToast = useWriteWithToast();
  const reportReadError = useDataStore((state) => state.reportReadError);

  function submitWrite(operation: WriteOperation): void {
    submitForm(() => writeWithToast(operation, translate('currency.saved')));
  }

  function rescaleAmounts(currency: Currency): void {
    const snapshot = applyCurrency(repository.readSnapshot(), currency);
    if (snapshot.ok) {
      submitWrite((target) => target.replaceAllData(snapshot.value, target.getBackupStatus()));
    } else {
      const maxAmount = formatMoney(MAX_AMOUNT, { ...currency, language });
      showError(
        translate(`currency.blocked.${currency.decimals}`, {
          count: snapshot.error.blockingEntryCount,
          maxAmount,
        }),
      );
    }
  }

  return (currency) => {
    if (currency.decimals === settings.decimals) {
      submitWrite((target) => target.updateSettings({ currencySymbol: currency.currencySymbol }));
      return;
    }
    try {
      rescaleAmounts(currency);
    } catch (error) {
      showError(translate('form.saveFailed'));
      reportReadError(error);
    }
  };
}
