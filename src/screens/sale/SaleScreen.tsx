import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getEnteredPrice, type SaleEntry } from '@/logic/entries';
import { parseSaleForm, parseSalePricing, type SaleFormValues } from '@/logic/input/entryForms';
import { listRecentLabels, listRecentPrices } from '@/logic/suggestions';
import { useDayStock, useRecentEntries } from '@/state/queryHooks';
import { useToday } from '@/state/useToday';

import { useOversellConfirmation } from '../common/useOversellConfirmation';
import { EntryFormScreen } from '../entry/EntryFormScreen';
import { useEntrySource, type EntrySource } from '../entry/useEntrySource';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { PriceField } from './PriceField';
import { SaleQuantityField } from './SaleQuantityField';
import { SaleTotalCard } from './SaleTotalCard';

function SaleForm({ editedEntry, template, initialDate }: EntrySource<SaleEntry>): ReactElement {
  const { translate, formatAmount, moneyFormat } = useLocalizer();
  const today = useToday();
  const recentSales = useRecentEntries('sale');
  const initialPrice = template
    ? getEnteredPrice(template)
    : listRecentPrices(recentSales, 'unit').at(0);
  const { values, isDirty, setValues, getFieldProps } = useForm<SaleFormValues>({
    date: initialDate,
    quantity: String(template?.quantity ?? ''),
    priceMode: template?.priceMode ?? 'unit',
    price: initialPrice === undefined ? '' : formatAmount(initialPrice),
    channel: template?.channel ?? '',
    note: template?.note ?? '',
  });
  const { value: draft, error: errors } = parseSaleForm(values, { today, moneyFormat });
  const { value: pricing } = parseSalePricing(values, moneyFormat);
  const stock = useDayStock(values.date, editedEntry);
  const confirmOversell = useOversellConfirmation();

  return (
    <EntryFormScreen
      type="sale"
      editedEntry={editedEntry}
      draft={draft}
      isDirty={isDirty}
      confirmSave={(sale) => confirmOversell(stock, sale.quantity)}
    >
      <SaleTotalCard pricing={pricing} />
      <CardList>
        <DateField today={today} {...getFieldProps('date', errors?.date)} />
        <SaleQuantityField
          stock={stock}
          isToday={values.date === today}
          autoFocus={!editedEntry}
          {...getFieldProps('quantity', errors?.quantity)}
        />
        <PriceField
          priceMode={values.priceMode}
          pricing={pricing}
          suggestions={listRecentPrices(recentSales, values.priceMode)}
          onChangeMode={(priceMode, price) => setValues({ priceMode, price })}
          {...getFieldProps('price', errors?.price)}
        />
      </CardList>
      <CardList>
        <TextField
          label={translate('sale.channel')}
          suggestions={listRecentLabels(recentSales)}
          {...getFieldProps('channel', errors?.channel)}
        />
        <TextField label={translate('form.note')} {...getFieldProps('note', errors?.note)} />
      </CardList>
    </EntryFormScreen>
  );
}

export function SaleScreen(): ReactElement {
  const source = useEntrySource('sale');
  return source ? <SaleForm {...source} /> : <NotFoundScreen />;
}
