import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" color="expense" size={18} />
      <AppText variant="label" color="expense">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
  },
});
