import type { Language } from './settings';
import { foldSearchText, getNameKey } from './text';

export interface ExpenseCategory {
  id: string;
  name: string;
  isProductionCost: boolean;
  /** True for a category that the app created and the seller has not renamed. */
  isDefault: boolean;
  archived: boolean;
  sortOrder: number;
}

export type CategoryDraft = Pick<ExpenseCategory, 'name' | 'isProductionCost'>;

interface DefaultCategoryDefinition {
  id: string;
  /** The English name is the stored one, so changing it requires a migration. */
  names: Record<Language, string>;
  isProductionCost: boolean;
}

const DEFAULT_CATEGORY_DEFINITIONS: DefaultCategoryDefinition[] = [
  { id: 'raw-materials', names: { en: 'Raw materials', id: 'Bahan baku' }, isProductionCost: true },
  { id: 'toppings', names: { en: 'Toppings', id: 'Topping' }, isProductionCost: true },
  { id: 'packaging', names: { en: 'Packaging', id: 'Kemasan' }, isProductionCost: true },
  { id: 'gas', names: { en: 'Gas', id: 'Gas' }, isProductionCost: true },
  {
    id: 'transportation',
    names: { en: 'Transportation', id: 'Transportasi' },
    isProductionCost: false,
  },
  { id: 'other', names: { en: 'Other', id: 'Lain-lain' }, isProductionCost: false },
];

export const DEFAULT_CATEGORIES: ExpenseCategory[] = DEFAULT_CATEGORY_DEFINITIONS.map(
  ({ id, names, isProductionCost }, index) => ({
    id,
    name: names.en,
    isProductionCost,
    isDefault: true,
    archived: false,
    sortOrder: index,
  }),
);

function getLocalizedNames({ name, isDefault }: ExpenseCategory): Record<Language, string> {
  const definition = DEFAULT_CATEGORY_DEFINITIONS.find(({ names }) => names.en === name);
  return isDefault && definition ? definition.names : { en: name, id: name };
}

export function getCategoryName(category: ExpenseCategory, language: Language): string {
  return getLocalizedNames(category)[language];
}

export function getCategoryById(
  categories: readonly ExpenseCategory[],
  categoryId: string,
): ExpenseCategory {
  const category = categories.find(({ id }) => id === categoryId);
  if (!category) {
    throw new RangeError(`categoryId "${categoryId}" matches no category`);
  }
  return category;
}

/** Compares with the names in every language, so that switching language yields no duplicates. */
export function findCategoryByName(
  categories: readonly ExpenseCategory[],
  name: string,
): ExpenseCategory | undefined {
  const nameKey = getNameKey(name);
  return categories.find((category) =>
    Object.values(getLocalizedNames(category)).map(getNameKey).includes(nameKey),
  );
}

export function searchCategoryIds(
  categories: readonly ExpenseCategory[],
  foldedText: string,
  language: Language,
): string[] {
  return categories
    .filter((category) => foldSearchText(getCategoryName(category, language)).includes(foldedText))
    .map((category) => category.id);
}

export function createCategory(
  id: string,
  draft: CategoryDraft,
  existingCategories: readonly ExpenseCategory[],
): ExpenseCategory {
  const sortOrder = Math.max(-1, ...existingCategories.map((category) => category.sortOrder)) + 1;
  return { id, ...draft, isDefault: false, archived: false, sortOrder };
}

/** A default category keeps following the language unless `draft` changes its displayed name. */
export function applyCategoryDraft(
  category: ExpenseCategory,
  draft: CategoryDraft,
  language: Language,
): ExpenseCategory {
  const isRenamed = draft.name !== getCategoryName(category, language);
  return isRenamed
    ? { ...category, ...draft, isDefault: false }
    : { ...category, isProductionCost: draft.isProductionCost };
}
