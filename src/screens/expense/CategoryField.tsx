import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/Chip';
import { getCategoryIcon } from '@/components/entryIcons';
import { FieldRow } from '@/components/form/FieldRow';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getCategoryName, type ExpenseCategory } from '@/logic/categories';

interface CategoryFieldProps {
  categories: readonly ExpenseCategory[];
  selectedId: string;
  /** Not called for the category that is already selected. */
  onSelect: (category: ExpenseCategory) => void;
}

export function CategoryField({
  categories,
  selectedId,
  onSelect,
}: CategoryFieldProps): ReactElement {
  const { translate, language } = useLocalizer();
  const label = translate('expense.category');
  return (
    <FieldRow label={label}>
      <ChipGroup aria-label={label}>
        {categories.map((category) => (
          <Chip
            key={category.id}
            icon={getCategoryIcon(category.id)}
            label={getCategoryName(category, language)}
            isSelected={category.id === selectedId}
            onPress={() => category.id !== selectedId && onSelect(category)}
          />
        ))}
      </ChipGroup>
    </FieldRow>
  );
}
