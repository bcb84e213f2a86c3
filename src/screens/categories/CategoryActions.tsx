import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useDialogs } from '@/components/sheet/useDialogs';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getCategoryName, type ExpenseCategory } from '@/logic/categories';
import { useIsCategoryInUse } from '@/state/queryHooks';

interface CategoryActionsProps {
  category: ExpenseCategory;
  isLastActive: boolean;
  isFormValid: boolean;
  onSetArchived: (archived: boolean) => void;
  onDelete: () => void;
}

export function CategoryActions({
  category,
  isLastActive,
  isFormValid,
  onSetArchived,
  onDelete,
}: CategoryActionsProps): ReactElement {
  const { translate, language } = useLocalizer();
  const { confirmDeletion } = useDialogs();
  const isInUse = useIsCategoryInUse(category.id);

  if (isLastActive) {
    return <Notice kind="info" message={translate('category.lastActiveHint')} />;
  }

  async function confirmAndDelete(): Promise<void> {
    const message = translate('category.deleteMessage', {
      name: getCategoryName(category, language),
    });
    if (await confirmDeletion(translate('category.deleteTitle'), message)) {
      onDelete();
    }
  }

  return (
    <>
      {category.archived && <Notice kind="info" message={translate('category.archivedHint')} />}
      <Section footnote={isInUse ? translate('category.inUseHint') : undefined}>
        <ButtonRow
          buttons={[
            {
              label: translate(category.archived ? 'category.restore' : 'category.archive'),
              icon: category.archived ? 'arrow-undo-outline' : 'archive-outline',
              variant: 'secondary',
              isDisabled: !isFormValid,
              onPress: () => onSetArchived(!category.archived),
            },
            {
              label: translate('action.delete'),
              icon: 'trash-outline',
              variant: 'destructive',
              isDisabled: isInUse,
              onPress: confirmAndDelete,
            },
          ]}
        />
      </Section>
    </>
  );
}
