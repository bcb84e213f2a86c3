import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { getCategoryIcon } from '@/components/entryIcons';
import { FormScreen } from '@/components/form/FormScreen';
import { ListRow } from '@/components/ListRow';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { Section } from '@/components/Section';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getCategoryName, type ExpenseCategory } from '@/logic/categories';
import { useCategories } from '@/state/queryHooks';

function CategoryList({ categories }: { categories: readonly ExpenseCategory[] }): ReactElement {
  const { translate, language } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  return (
    <CardList>
      {categories.map((category) => (
        <ListRow
          key={category.id}
          icon={category.archived ? 'archive' : getCategoryIcon(category.id)}
          tone={category.isProductionCost ? 'produced' : 'remaining'}
          title={getCategoryName(category, language)}
          subtitle={translate(
            category.isProductionCost ? 'cost.productionCost' : 'category.notProductionCost',
          )}
          onPress={() => openScreen({ pathname: '/category', params: { id: category.id } })}
        />
      ))}
    </CardList>
  );
}

export function CategoryListScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  const categories = useCategories();
  const archivedCategories = categories.filter((category) => category.archived);
  return (
    <FormScreen
      title={translate('category.listTitle')}
      submitButton={{
        icon: 'add',
        label: translate('category.add'),
        onPress: () => openScreen('/category'),
      }}
    >
      <Section footnote={translate('category.listHint')}>
        <CategoryList categories={categories.filter((category) => !category.archived)} />
      </Section>
      {archivedCategories.length > 0 && (
        <Section title={translate('category.archivedSection')}>
          <CategoryList categories={archivedCategories} />
        </Section>
      )}
    </FormScreen>
  );
}
