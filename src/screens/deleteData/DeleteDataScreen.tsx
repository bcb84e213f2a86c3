import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { MessageBlock } from '@/components/MessageBlock';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getNameKey } from '@/logic/text';
import { useExclusiveTask } from '@/state/useExclusiveTask';

import { ExportBackupRow } from '../common/ExportBackupRow';
import { useExportBackup } from '../common/useExportBackup';
import { useDeleteAllData } from './useDeleteAllData';

export function DeleteDataScreen(): ReactElement {
  const { translate } = useLocalizer();
  const exportBackup = useExportBackup();
  const { activeTask, runTask } = useExclusiveTask<'backup' | 'delete'>();
  const { errorMessage, deleteAllData } = useDeleteAllData();
  const [typedText, setTypedText] = useState('');
  const keyword = translate('deleteData.keyword');

  return (
    <FormScreen
      title={translate('deleteData.title')}
      submitButton={{
        label: translate('deleteData.confirm'),
        icon: 'trash-outline',
        variant: 'destructive',
        isDisabled: getNameKey(typedText) !== getNameKey(keyword),
        isBusy: activeTask === 'delete',
        onPress: () => runTask('delete', deleteAllData),
      }}
      errorMessage={errorMessage}
    >
      <Card>
        <MessageBlock
          icon="trash"
          tone="expense"
          title={translate('deleteData.heading')}
          message={translate('deleteData.message')}
        />
      </Card>
      <CardList>
        <ExportBackupRow
          isBusy={activeTask === 'backup'}
          onPress={() => runTask('backup', exportBackup)}
        />
      </CardList>
      <CardList>
        <TextField
          label={translate('deleteData.prompt', { keyword })}
          placeholder={translate('deleteData.placeholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedText}
          onChange={setTypedText}
        />
      </CardList>
    </FormScreen>
  );
}
