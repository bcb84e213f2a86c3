import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LabelledFigure } from '@/components/LabelledFigure';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { SalePricing } from '@/logic/entries';
import { SPACING } from '@/theme/metrics';

/** `pricing` is undefined until the quantity and the price are valid. */
export function SaleTotalCard({ pricing }: { pricing: SalePricing | undefined }): ReactElement {
  const { translate, formatAmount, formatSalePricing } = useLocalizer();
  return (
    <Card style={styles.card}>
      <LabelledFigure
        label={translate('sale.total')}
        value={formatAmount(pricing?.total ?? 0)}
        color={pricing ? 'revenue' : 'textSecondary'}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {pricing ? formatSalePricing(pricing) : translate('sale.totalHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md },
});
