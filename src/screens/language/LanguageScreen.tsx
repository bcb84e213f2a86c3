import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { CardList } from '@/components/CardList';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RowTitle } from '@/components/RowTitle';
import { Section } from '@/components/Section';
import { createLocalizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import { formatExampleAmount, type MoneyFormat } from '@/logic/numberFormat';
import { LANGUAGE_SETTINGS } from '@/logic/settings';
import { useSettings } from '@/state/DataProvider';
import { useToday } from '@/state/useToday';

import { useUpdateSettings } from '../common/useUpdateSettings';

function formatExample(moneyFormat: MoneyFormat, today: DateString): string {
  const dateText = createLocalizer(moneyFormat, today).formatDatePattern(today, 'dddd D MMMM');
  return `${dateText} · ${formatExampleAmount(moneyFormat)}`;
}

export function LanguageScreen(): ReactElement {
  const { translate, moneyFormat } = useLocalizer();
  const { language: selectedLanguage } = useSettings();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  return (
    <Screen>
      <ScreenHeader title={translate('language.title')} hasBackButton />
      <ScreenScrollView hasBottomInset>
        <Section footnote={translate('language.hint')}>
          <CardList role="radiogroup" aria-label={translate('language.title')}>
            {LANGUAGE_SETTINGS.map((language) => (
              <AppPressable
                key={language}
                role="radio"
                aria-label={translate(`language.${language}`)}
                aria-checked={language === selectedLanguage}
                onPress={() => updateSettings({ language })}
                style={layoutStyles.iconRow}
              >
                <View style={layoutStyles.fill}>
                  <RowTitle
                    title={translate(`language.${language}`)}
                    subtitle={
                      language === 'system'
                        ? translate('language.systemHint')
                        : formatExample({ ...moneyFormat, language }, today)
                    }
                  />
                </View>
                {language === selectedLanguage ? (
                  <Icon name="checkmark-circle" color="accent" size={26} />
                ) : (
                  <Icon name="ellipse-outline" color="outline" size={26} />
                )}
              </AppPressable>
            ))}
          </CardList>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
