import type { ReactElement, ReactNode } from 'react';

import { ButtonRow } from '@/components/ButtonRow';
import { FormScreen } from '@/components/form/FormScreen';
import { useFormSubmission } from '@/components/form/useFormSubmission';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { useDialogs } from '@/components/sheet/useDialogs';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { Entry, EntryDraft } from '@/logic/entries';

import { useEntryActions } from '../common/useEntryActions';

interface EntryFormScreenProps<Draft extends EntryDraft> {
  type: EntryDraft['type'];
  editedEntry: Entry | null;
  /** Undefined while the form is invalid. */
  draft: Draft | undefined;
  isDirty: boolean;
  /** The draft is saved only if this resolves with true. */
  confirmSave?: (draft: Draft) => Promise<boolean>;
  children: ReactNode;
}

/** The title, Save, Repeat and Delete that the three entry forms share. */
export function EntryFormScreen<Draft extends EntryDraft>({
  type,
  editedEntry,
  draft,
  isDirty,
  confirmSave,
  children,
}: EntryFormScreenProps<Draft>): ReactElement {
  const { translate } = useLocalizer();
  const { confirmDeletion } = useDialogs();
  const { replaceScreen } = useScreenNavigation();
  const { addEntry, updateEntry, deleteEntry } = useEntryActions();
  const { errorMessage, submitForm } = useFormSubmission(isDirty);

  async function saveDraft(): Promise<void> {
    if (!draft || (confirmSave && !(await confirmSave(draft)))) {
      return;
    }
    submitForm(() => (editedEntry ? updateEntry(editedEntry, draft) : addEntry(draft)));
  }

  async function confirmAndDelete(entry: Entry): Promise<void> {
    if (await confirmDeletion(translate(`${type}.deleteTitle`), translate('form.deleteMessage'))) {
      submitForm(() => deleteEntry(entry), translate('form.deleteFailed'));
    }
  }

  return (
    <FormScreen
      title={translate(editedEntry ? `${type}.editTitle` : `${type}.newTitle`)}
      submitButton={{ label: translate('action.save'), isDisabled: !draft, onPress: saveDraft }}
      errorMessage={errorMessage}
    >
      {children}
      {editedEntry && (
        <ButtonRow
          buttons={[
            {
              label: translate('form.repeatToday'),
              icon: 'copy-outline',
              variant: 'secondary',
              onPress: () =>
                replaceScreen({ pathname: `/${type}`, params: { copyOf: editedEntry.id } }),
            },
            {
              label: translate('action.delete'),
              icon: 'trash-outline',
              variant: 'destructive',
              onPress: () => confirmAndDelete(editedEntry),
            },
          ]}
        />
      )}
    </FormScreen>
  );
}
