import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateRange } from '@/logic/dates';

interface CostPerDonutLinkProps {
  dateRange: DateRange;
  costPerDonut: number | null;
  subtitle?: string;
}

export function CostPerDonutLink({
  dateRange: { start, end },
  costPerDonut,
  subtitle,
}: CostPerDonutLinkProps): ReactElement {
  const { translate, formatAmount } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  return (
    <CardList>
      <ListRow
        icon="calculator"
        tone="profit"
        title={translate('cost.title')}
        subtitle={subtitle}
        value={costPerDonut === null ? undefined : formatAmount(costPerDonut)}
        isValueEmphasized
        onPress={() => openScreen({ pathname: '/cost', params: { start, end } })}
      />
    </CardList>
  );
}
