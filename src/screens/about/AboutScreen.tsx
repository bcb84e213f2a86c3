import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import { Donut } from '@/components/donut/Donut';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Section } from '@/components/Section';
import { NO_VALUE } from '@/i18n/figureFormatter';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

const FORMULAS = [
  {
    titleKey: 'figure.revenue',
    textKey: 'about.revenue',
    icon: 'arrow-up-circle',
    tone: 'revenue',
  },
  {
    titleKey: 'figure.expenses',
    textKey: 'about.expenses',
    icon: 'arrow-down-circle',
    tone: 'expense',
  },
  { titleKey: 'figure.result', textKey: 'about.result', icon: 'wallet', tone: 'profit' },
  { titleKey: 'figure.margin', textKey: 'about.margin', icon: 'pie-chart', tone: 'sold' },
  { titleKey: 'figure.remaining', textKey: 'about.remaining', icon: 'disc', tone: 'remaining' },
  { titleKey: 'cost.title', textKey: 'about.costPerDonut', icon: 'calculator', tone: 'produced' },
  {
    titleKey: 'cost.suggestedPrice',
    textKey: 'about.suggestedPrice',
    icon: 'pricetag',
    tone: 'revenue',
  },
] as const;

interface ExplanationProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

function Explanation({ icon, tone, title, text }: ExplanationProps): ReactElement {
  return (
    <View accessible style={styles.explanation}>
      <IconBadge icon={icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Screen>
      <ScreenHeader title={translate('about.title')} hasBackButton />
      <ScreenScrollView hasBottomInset>
        <View style={styles.identity}>
          <Donut size={104} glaze="strawberry" glazedFraction={1} />
          <AppText variant="figure">{translate('about.appName')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {translate('about.version', { version: Constants.expoConfig?.version ?? NO_VALUE })}
          </AppText>
        </View>
        <CardList>
          <Explanation
            icon="shield-checkmark"
            tone="profit"
            title={translate('about.privacyTitle')}
            text={translate('about.privacy')}
          />
        </CardList>
        <Section title={translate('about.formulas')}>
          <CardList>
            {FORMULAS.map(({ titleKey, textKey, icon, tone }) => (
              <Explanation
                key={titleKey}
                icon={icon}
                tone={tone}
                title={translate(titleKey)}
                text={translate(textKey)}
              />
            ))}
          </CardList>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: SPACING.sm },
  explanation: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
});
