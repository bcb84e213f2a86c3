import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { ProductionEntry } from '@/logic/entries';
import { parseProductionForm, type ProductionFormValues } from '@/logic/input/entryForms';
import { listRecentLabels, listRecentQuantities } from '@/logic/suggestions';
import { useRecentEntries } from '@/state/queryHooks';
import { useToday } from '@/state/useToday';

import { EntryFormScreen } from '../entry/EntryFormScreen';
import { useEntrySource, type EntrySource } from '../entry/useEntrySource';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { QuantityCard } from './QuantityCard';
import { WeekdayAverageNotice } from './WeekdayAverageNotice';

function ProductionForm({
  editedEntry,
  template,
  initialDate,
}: EntrySource<ProductionEntry>): ReactElement {
  const { translate, moneyFormat } = useLocalizer();
  const today = useToday();
  const recentEntries = useRecentEntries('production');
  const { values, isDirty, getFieldProps } = useForm<ProductionFormValues>({
    date: initialDate,
    quantity: String(template?.quantity ?? ''),
    variant: template?.variant ?? '',
    note: template?.note ?? '',
  });
  const { value: draft, error: errors } = parseProductionForm(values, { today, moneyFormat });

  return (
    <EntryFormScreen type="production" editedEntry={editedEntry} draft={draft} isDirty={isDirty}>
      <QuantityCard
        suggestions={listRecentQuantities(recentEntries)}
        autoFocus={!editedEntry}
        {...getFieldProps('quantity', errors?.quantity)}
      />
      {!editedEntry && <WeekdayAverageNotice date={values.date} />}
      <CardList>
        <DateField today={today} {...getFieldProps('date', errors?.date)} />
        <TextField
          label={translate('production.variant')}
          suggestions={listRecentLabels(recentEntries)}
          {...getFieldProps('variant', errors?.variant)}
        />
        <TextField label={translate('form.note')} {...getFieldProps('note', errors?.note)} />
      </CardList>
    </EntryFormScreen>
  );
}

export function ProductionScreen(): ReactElement {
  const source = useEntrySource('production');
  return source ? <ProductionForm {...source} /> : <NotFoundScreen />;
}
