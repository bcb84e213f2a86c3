import { useState, type ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useForm } from '@/components/form/useForm';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { ExpenseCategory } from '@/logic/categories';
import type { ExpenseEntry } from '@/logic/entries';
import { parseExpenseForm, type ExpenseFormValues } from '@/logic/input/entryForms';
import { useCategories } from '@/state/queryHooks';
import { useToday } from '@/state/useToday';

import { EntryFormScreen } from '../entry/EntryFormScreen';
import { useEntrySource, type EntrySource } from '../entry/useEntrySource';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { AmountCard } from './AmountCard';
import { CategoryField } from './CategoryField';
import { ReceiptCard } from './ReceiptCard';

function getCategoryValues(
  category: ExpenseCategory,
): Pick<ExpenseFormValues, 'categoryId' | 'isProductionCost'> {
  return { categoryId: category.id, isProductionCost: category.isProductionCost };
}

function ExpenseForm({
  editedEntry,
  template,
  initialDate,
}: EntrySource<ExpenseEntry>): ReactElement {
  const { translate, formatAmount, moneyFormat } = useLocalizer();
  const today = useToday();
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);
  const [receiptLines, setReceiptLines] = useState(['', '']);

  // An archived category is offered only on the form of an expense that already has it.
  const categories = useCategories().filter(
    ({ id, archived }) => !archived || id === editedEntry?.categoryId,
  );
  const isTemplateCategoryOffered = categories.some(({ id }) => id === template?.categoryId);
  const { categoryId, isProductionCost } =
    template && isTemplateCategoryOffered ? template : getCategoryValues(categories[0]);
  const { values, isDirty, setValues, getFieldProps } = useForm<ExpenseFormValues>({
    date: initialDate,
    amount: template ? formatAmount(template.amount) : '',
    categoryId,
    isProductionCost,
    description: template?.description ?? '',
    note: template?.note ?? '',
  });
  const { value: draft, error: errors } = parseExpenseForm(values, { today, moneyFormat });

  function applyReceiptTotal(total: number): void {
    setValues({ amount: formatAmount(total) });
    setIsReceiptOpen(false);
  }

  return (
    <EntryFormScreen
      type="expense"
      editedEntry={editedEntry}
      draft={isReceiptOpen ? undefined : draft}
      isDirty={isDirty || receiptLines.some(Boolean)}
    >
      {isReceiptOpen ? (
        <ReceiptCard
          lines={receiptLines}
          onChangeLines={setReceiptLines}
          onApply={applyReceiptTotal}
          onClose={() => setIsReceiptOpen(false)}
        />
      ) : (
        <AmountCard
          autoFocus={!editedEntry && !isDirty}
          onOpenReceipt={() => setIsReceiptOpen(true)}
          {...getFieldProps('amount', errors?.amount)}
        />
      )}
      <CardList>
        <DateField today={today} {...getFieldProps('date', errors?.date)} />
        <CategoryField
          categories={categories}
          selectedId={values.categoryId}
          onSelect={(category) => setValues(getCategoryValues(category))}
        />
        <ToggleField
          label={translate('expense.isProductionCost')}
          {...getFieldProps('isProductionCost')}
        />
      </CardList>
      <CardList>
        <TextField
          label={translate('expense.description')}
          {...getFieldProps('description', errors?.description)}
        />
        <TextField label={translate('form.note')} {...getFieldProps('note', errors?.note)} />
      </CardList>
    </EntryFormScreen>
  );
}

export function ExpenseScreen(): ReactElement {
  const source = useEntrySource('expense');
  return source ? <ExpenseForm {...source} /> : <NotFoundScreen />;
}
