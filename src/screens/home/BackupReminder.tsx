import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { isBackupOverdue } from '@/logic/backup/status';
import type { DateString } from '@/logic/dates';
import { useBackupStatus } from '@/state/queryHooks';
import { useExclusiveTask } from '@/state/useExclusiveTask';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { useExportBackup } from '../common/useExportBackup';

export function BackupReminder({ today }: { today: DateString }): ReactElement | null {
  const { colors } = useTheme();
  const { translate } = useLocalizer();
  const backupStatus = useBackupStatus();
  const exportBackup = useExportBackup();
  const { activeTask, runTask } = useExclusiveTask<'backup'>();

  if (!isBackupOverdue(backupStatus, today)) {
    return null;
  }
  const isBusy = activeTask !== null;
  return (
    <AppPressable
      aria-busy={isBusy}
      onPress={() => runTask('backup', exportBackup)}
      style={styles.reminder}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <Icon name="shield-outline" color="textSecondary" size={16} />
      )}
      <AppText variant="caption" color="textSecondary">
        {translate('home.backupReminder')}{' '}
        <AppText variant="captionStrong" color="accent">
          {translate('export.backup')}
        </AppText>
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
