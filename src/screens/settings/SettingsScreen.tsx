import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { SegmentedField } from '@/components/form/SegmentedField';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/ListRow';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { Section } from '@/components/Section';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { formatExampleAmount } from '@/logic/numberFormat';
import { TEXT_SCALES, THEME_SETTINGS, WEEK_STARTS } from '@/logic/settings';
import { useSettings } from '@/state/DataProvider';
import { useCategories } from '@/state/queryHooks';

import { useUpdateSettings } from '../common/useUpdateSettings';
import { DataSection } from './DataSection';

function AppearanceSection(): ReactElement {
  const { translate } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={translate('settings.appearance')}>
      <CardList>
        <SegmentedField
          label={translate('settings.theme')}
          options={THEME_SETTINGS}
          getOptionLabel={(theme) => translate(`settings.theme.${theme}`)}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <SegmentedField
          label={translate('settings.textScale')}
          options={TEXT_SCALES}
          getOptionLabel={(textScale) => translate(`settings.textScale.${textScale}`)}
          value={settings.textScale}
          onChange={(textScale) => updateSettings({ textScale })}
        />
        <ListRow
          icon="language"
          tone="remaining"
          title={translate('language.title')}
          value={translate(`language.${settings.language}`)}
          onPress={() => openScreen('/language')}
        />
      </CardList>
    </Section>
  );
}

function BusinessSection(): ReactElement {
  const { translate, formatInteger, moneyFormat } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  const activeCategoryCount = useCategories().filter((category) => !category.archived).length;
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={translate('settings.business')}>
      <CardList>
        <ListRow
          icon="cash"
          tone="profit"
          title={translate('currency.title')}
          value={formatExampleAmount(moneyFormat)}
          onPress={() => openScreen('/currency')}
        />
        <ListRow
          icon="pricetags"
          tone="expense"
          title={translate('category.listTitle')}
          value={formatInteger(activeCategoryCount)}
          onPress={() => openScreen('/categories')}
        />
        <SegmentedField
          label={translate('settings.weekStart')}
          options={WEEK_STARTS}
          getOptionLabel={(weekStart) => translate(`settings.weekStart.${weekStart}`)}
          value={settings.weekStart}
          onChange={(weekStart) => updateSettings({ weekStart })}
        />
      </CardList>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  return (
    <Screen>
      <ScreenHeader title={translate('tab.settings')} />
      <ScreenScrollView>
        <AppearanceSection />
        <BusinessSection />
        <DataSection />
        <CardList>
          <ListRow
            icon="information-circle"
            tone="sold"
            title={translate('about.title')}
            onPress={() => openScreen('/about')}
          />
        </CardList>
        <CardList>
          <ListRow
            icon="trash"
            tone="expense"
            title={translate('deleteData.title')}
            isDestructive
            onPress={() => openScreen('/delete-data')}
          />
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}
