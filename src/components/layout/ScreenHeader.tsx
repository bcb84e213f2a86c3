import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useScreenNavigation } from '../navigation/useScreenNavigation';
import { layoutStyles } from './layoutStyles';

interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  action?: ReactNode;
}

/** Replaces the native header, which has a fixed height and truncates a large title. */
export function ScreenHeader({
  title,
  hasBackButton = false,
  action,
}: ScreenHeaderProps): ReactElement {
  const { translate } = useLocalizer();
  const { closeScreen } = useScreenNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.buttonSlot}>
        {hasBackButton && (
          <IconButton icon="chevron-back" label={translate('action.back')} onPress={closeScreen} />
        )}
      </View>
      <AppText role="heading" variant="title" align="center" style={layoutStyles.fill}>
        {title}
      </AppText>
      <View style={styles.buttonSlot}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
  },
  buttonSlot: { width: MIN_TOUCH_SIZE },
});
