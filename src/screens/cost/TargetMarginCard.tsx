import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import { Chip, ChipGroup } from '@/components/Chip';
import { StepperField } from '@/components/form/StepperField';
import { HeroFigure } from '@/components/HeroFigure';
import { useLayoutWidths } from '@/components/layout/AppFrame';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { parseTargetMarginPct, TARGET_MARGIN_RULE } from '@/logic/input/numbers';
import { calculateSuggestedPrice } from '@/logic/pricing';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

const MARGIN_STEP_PCT = 5;
const PRESET_MARGINS_PCT = [30, 40, 50, 60];

function SuggestedPrice({ price }: { price: number }): ReactElement {
  const { tints } = useTheme();
  const { translate, formatAmount } = useLocalizer();
  const { cardContentWidth } = useLayoutWidths();
  const label = translate('cost.suggestedPrice');
  return (
    <View
      accessible
      aria-label={`${label}: ${formatAmount(price)}`}
      style={[layoutStyles.wrappingRow, styles.price, { backgroundColor: tints.revenue }]}
    >
      <AppText variant="label" color="revenue">
        {label}
      </AppText>
      <HeroFigure
        value={formatAmount(price)}
        color="revenue"
        variants={['figure', 'title']}
        maxWidth={cardContentWidth - 2 * SPACING.md}
      />
    </View>
  );
}

export function TargetMarginCard({ costPerDonut }: { costPerDonut: number | null }): ReactElement {
  const { translate, formatInputError, formatPercent, language } = useLocalizer();
  const [marginText, setMarginText] = useState('');
  const { value: targetMarginPct = null, error } = parseTargetMarginPct(marginText, language);
  const hasCost = costPerDonut !== null && costPerDonut !== 0;

  return (
    <CardList>
      <StepperField
        label={translate('cost.targetMargin')}
        hint={translate('form.optional')}
        suffix="%"
        rule={TARGET_MARGIN_RULE}
        step={MARGIN_STEP_PCT}
        value={marginText}
        onChange={setMarginText}
        errorMessage={formatInputError(error)}
      >
        <ChipGroup>
          {PRESET_MARGINS_PCT.map((marginPct) => (
            <Chip
              key={marginPct}
              label={formatPercent(marginPct)}
              isSelected={marginPct === targetMarginPct}
              onPress={() => setMarginText(formatPercent(marginPct))}
            />
          ))}
        </ChipGroup>
        {hasCost && targetMarginPct !== null && (
          <SuggestedPrice price={calculateSuggestedPrice(costPerDonut, targetMarginPct)} />
        )}
      </StepperField>
    </CardList>
  );
}

const styles = StyleSheet.create({
  price: { marginVertical: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.button },
});
