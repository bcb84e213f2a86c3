import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layout/layoutStyles';
import { useAnnouncement } from './useAnnouncement';

const NOTICE_KINDS = {
  info: { tone: 'revenue', icon: 'information-circle' },
  tip: { tone: 'remaining', icon: 'bulb' },
  warning: { tone: 'produced', icon: 'warning' },
  error: { tone: 'expense', icon: 'alert-circle' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

interface NoticeProps {
  kind: keyof typeof NOTICE_KINDS;
  message: string;
}

export function Notice({ kind, message }: NoticeProps): ReactElement {
  const { tints } = useTheme();
  const { tone, icon } = NOTICE_KINDS[kind];
  const isError = kind === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <Icon name={icon} color={tone} size={18} />
      <AppText variant="label" color={tone} style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
