import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { ENTRY_TYPE_ICONS } from '@/components/entryIcons';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { useLayoutWidths } from '@/components/layout/AppFrame';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { EntryType } from '@/logic/entries';
import { GRADIENTS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTextMetrics } from '@/theme/useTextMetrics';

const BADGE_SIZE = 68;
/** At font scale 1. The badge is left out when the text would get less than this. */
const MIN_TEXT_WIDTH = 170;

interface EntryTypeCardProps {
  type: EntryType;
  todayTotal: string;
}

export function EntryTypeCard({ type, todayTotal }: EntryTypeCardProps): ReactElement {
  const { translate } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  const { cardContentWidth } = useLayoutWidths();
  const { fontScale } = useTextMetrics();
  const { textColor, overlay } = GRADIENTS[type];
  const totalText = translate('record.todayTotal', { total: todayTotal });

  return (
    <AppPressable
      aria-label={`${translate(`${type}.add`)}, ${totalText}`}
      onPress={() => openScreen(`/${type}`)}
      style={styles.button}
    >
      <GradientCard gradient={type} style={styles.card}>
        <View style={styles.text}>
          <AppText variant="figure" color={textColor}>
            {translate(`entryType.${type}`)}
          </AppText>
          <AppText variant="bodySmall" color={textColor}>
            {translate(`record.${type}`)}
          </AppText>
          <View style={[styles.pill, { backgroundColor: overlay }]}>
            <AppText variant="label" color={textColor}>
              {totalText}
            </AppText>
          </View>
        </View>
        {cardContentWidth - BADGE_SIZE >= MIN_TEXT_WIDTH * fontScale && (
          <View style={[styles.badge, { backgroundColor: overlay }]}>
            <Icon name={ENTRY_TYPE_ICONS[type]} color={textColor} size={BADGE_SIZE / 2} />
          </View>
        )}
      </GradientCard>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, paddingHorizontal: 22 },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  pill: {
    maxWidth: '100%',
    marginTop: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
