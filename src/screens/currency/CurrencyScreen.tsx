import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { FormScreen } from '@/components/form/FormScreen';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { useFormSubmission } from '@/components/form/useFormSubmission';
import { LabelledFigure } from '@/components/LabelledFigure';
import { Section } from '@/components/Section';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { parseCurrencySymbol } from '@/logic/input/fields';
import { formatExampleAmount } from '@/logic/numberFormat';
import type { Currency, Decimals } from '@/logic/settings';
import { useExclusiveTask } from '@/state/useExclusiveTask';

import { useSaveCurrency } from './useSaveCurrency';

const COMMON_SYMBOLS = ['Rp', 'RM', '$', '€', '£', '₱'];
const DECIMALS_OPTIONS: Decimals[] = [0, 2];

export function CurrencyScreen(): ReactElement {
  const { translate, moneyFormat, language } = useLocalizer();
  const { values, isDirty, getFieldProps } = useForm<Currency>({
    currencySymbol: moneyFormat.currencySymbol,
    decimals: moneyFormat.decimals,
  });
  const submission = useFormSubmission(isDirty);
  const saveCurrency = useSaveCurrency(submission);
  const { activeTask, runTask } = useExclusiveTask<'save'>();

  const symbol = parseCurrencySymbol(values.currencySymbol);
  const currency: Currency = { currencySymbol: symbol.value ?? '', decimals: values.decimals };
  const hint = translate('currency.hint', {
    whole: formatExampleAmount({ ...currency, language, decimals: 0 }),
    fractional: formatExampleAmount({ ...currency, language, decimals: 2 }),
  });

  return (
    <FormScreen
      title={translate('currency.title')}
      submitButton={{
        label: translate('action.save'),
        isDisabled: !symbol.ok,
        isBusy: activeTask !== null,
        onPress: () => runTask('save', () => saveCurrency(currency)),
      }}
      errorMessage={submission.errorMessage}
    >
      <Card>
        <LabelledFigure
          label={translate('currency.example')}
          value={formatExampleAmount({ ...currency, language })}
          color="profit"
        />
      </Card>
      <Section footnote={hint}>
        <CardList>
          <TextField
            label={translate('currency.symbol')}
            placeholder={translate('currency.symbolPlaceholder')}
            suggestions={COMMON_SYMBOLS}
            autoCapitalize="none"
            autoCorrect={false}
            {...getFieldProps('currencySymbol', symbol.error)}
          />
          <SegmentedField
            label={translate('currency.decimals')}
            options={DECIMALS_OPTIONS}
            getOptionLabel={(decimals) => translate(`currency.decimals.${decimals}`)}
            {...getFieldProps('decimals')}
          />
        </CardList>
      </Section>
    </FormScreen>
  );
}
