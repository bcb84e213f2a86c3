import type { ReactElement } from 'react';

import { useLocalizer } from '@/i18n/LocalizerContext';
import type { PeriodSummary } from '@/logic/summary';

import { Notice } from '../Notice';
import { FigureTiles } from './FigureTiles';

export function StockTiles({ summary }: { summary: PeriodSummary }): ReactElement {
  const { translate, formatInteger } = useLocalizer();
  const tiles = (['produced', 'sold', 'remaining'] as const).map((name) => ({
    label: translate(`figure.${name}`),
    value: formatInteger(summary[name]),
    tone: name,
  }));
  return <FigureTiles tiles={tiles} baseTileWidth={84} />;
}

export function OversellNotice({ summary }: { summary: PeriodSummary }): ReactElement | null {
  const { translate } = useLocalizer();
  if (summary.oversoldDayCount === 0) {
    return null;
  }
  return (
    <Notice
      kind="warning"
      message={translate('figure.oversold', { count: summary.oversoldDayCount })}
    />
  );
}
