import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useForm } from '@/components/form/useForm';
import { useFormSubmission } from '@/components/form/useFormSubmission';
import { Section } from '@/components/Section';
import { useLocalizer } from '@/i18n/LocalizerContext';
import {
  applyCategoryDraft,
  createCategory,
  findCategoryByName,
  getCategoryName,
  type CategoryDraft,
  type ExpenseCategory,
} from '@/logic/categories';
import { parseCategoryName } from '@/logic/input/fields';
import { useCategories } from '@/state/queryHooks';

import { useWriteWithToast } from '../common/useWriteWithToast';
import { NotFoundScreen } from '../notFound/NotFoundScreen';
import { CategoryActions } from './CategoryActions';

interface CategoryFormProps {
  /** Undefined for a new category. */
  category: ExpenseCategory | undefined;
  otherCategories: readonly ExpenseCategory[];
}

function CategoryForm({ category, otherCategories }: CategoryFormProps): ReactElement {
  const { translate, language } = useLocalizer();
  const writeWithToast = useWriteWithToast();
  const { values, isDirty, getFieldProps } = useForm<CategoryDraft>({
    name: category ? getCategoryName(category, language) : '',
    isProductionCost: category?.isProductionCost ?? false,
  });
  const { errorMessage, submitForm } = useFormSubmission(isDirty);

  const name = parseCategoryName(values.name);
  const nameField = getFieldProps('name', name.error);
  const duplicate = findCategoryByName(otherCategories, values.name);
  const duplicateMessage =
    duplicate &&
    translate(duplicate.archived ? 'category.duplicateArchivedName' : 'category.duplicateName', {
      name: getCategoryName(duplicate, language),
    });
  const draft = name.ok && !duplicate ? { ...values, name: name.value } : undefined;

  /** Archiving and restoring also save the form, so that neither discards an edit. */
  function saveCategory(archived: boolean, successMessage: string): void {
    if (draft) {
      const edited = category
        ? applyCategoryDraft(category, draft, language)
        : createCategory(randomUUID(), draft, otherCategories);
      submitForm(() =>
        writeWithToast(
          (repository) => repository.saveCategory({ ...edited, archived }),
          successMessage,
        ),
      );
    }
  }

  function deleteCategory(id: string): void {
    submitForm(
      () =>
        writeWithToast(
          (repository) => repository.deleteCategory(id),
          translate('category.deleted'),
        ),
      translate('form.deleteFailed'),
    );
  }

  return (
    <FormScreen
      title={translate(category ? 'category.editTitle' : 'category.newTitle')}
      submitButton={{
        label: translate('action.save'),
        isDisabled: !draft,
        onPress: () => saveCategory(category?.archived ?? false, translate('category.saved')),
      }}
      errorMessage={errorMessage}
    >
      <Section footnote={translate('category.flagHint')}>
        <CardList>
          <TextField
            label={translate('category.name')}
            placeholder={translate('category.namePlaceholder')}
            autoFocus={!category}
            {...nameField}
            errorMessage={duplicateMessage ?? nameField.errorMessage}
          />
          <ToggleField
            label={translate('expense.isProductionCost')}
            {...getFieldProps('isProductionCost')}
          />
        </CardList>
      </Section>
      {category && (
        <CategoryActions
          category={category}
          isLastActive={otherCategories.every(({ archived }) => archived)}
          isFormValid={draft !== undefined}
          onSetArchived={(archived) =>
            saveCategory(archived, translate(archived ? 'category.archived' : 'category.restored'))
          }
          onDelete={() => deleteCategory(category.id)}
        />
      )}
    </FormScreen>
  );
}

export function CategoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Read once, so that the form does not react to its own write while it closes.
  const [categories] = useState(useCategories());
  const category = categories.find((candidate) => candidate.id === id);
  if (id !== undefined && !category) {
    return <NotFoundScreen />;
  }
  return (
    <CategoryForm
      category={category}
      otherCategories={categories.filter((candidate) => candidate !== category)}
    />
  );
}
