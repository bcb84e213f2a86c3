import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { TextButton } from '@/components/TextButton';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

interface EmptyDayProps {
  date: DateString;
  today: DateString;
  isFirstLaunch: boolean;
  onShowToday: () => void;
}

function CurrencyLink(): ReactElement {
  const { colors } = useTheme();
  const { translate, moneyFormat } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  return (
    <AppPressable
      onPress={() => openScreen('/currency')}
      style={[styles.currencyLink, { backgroundColor: colors.surface }]}
    >
      <AppText variant="label">
        {translate('home.currency', { symbol: moneyFormat.currencySymbol })}
      </AppText>
      <AppText variant="label" color="accent">
        {translate('home.changeCurrency')}
      </AppText>
    </AppPressable>
  );
}

export function EmptyDay({ date, today, isFirstLaunch, onShowToday }: EmptyDayProps): ReactElement {
  const { translate } = useLocalizer();
  if (date === today) {
    return (
      <EmptyState title={translate('home.emptyToday')} message={translate('home.emptyTodayHint')}>
        {isFirstLaunch && <CurrencyLink />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={translate('home.emptyDay')}
      message={translate(date > today ? 'home.futureDayHint' : 'home.emptyDayHint')}
    >
      <TextButton
        icon="today-outline"
        label={translate('home.backToToday')}
        onPress={onShowToday}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  currencyLink: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
  },
});
