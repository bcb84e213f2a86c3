import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { useAnnouncement } from './useAnnouncement';

export interface MessageBlockProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The centred icon, title and explanation of a question or warning. */
export function MessageBlock({ icon, tone, title, message }: MessageBlockProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.block}>
      <IconBadge icon={icon} tone={tone} size={52} />
      <AppText role="heading" variant="figure" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
});
