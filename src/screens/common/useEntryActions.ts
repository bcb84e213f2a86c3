import { randomUUID } from 'expo-crypto';

import { showErrorToast, type ToastOptions } from '@/components/feedback/toast';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { Entry, EntryDraft } from '@/logic/entries';

import { useWriteWithToast } from './useWriteWithToast';

/** Each action shows its toast on success and returns whether it succeeded. */
interface EntryActions {
  addEntry: (draft: EntryDraft, toastPosition?: ToastOptions['position']) => boolean;
  updateEntry: (entry: Entry, draft: EntryDraft) => boolean;
  deleteEntry: (entry: Entry) => boolean;
}

export function useEntryActions(): EntryActions {
  const writeWithToast = useWriteWithToast();
  const { translate } = useLocalizer();

  function deleteEntry({ type, id }: Entry): boolean {
    return writeWithToast(
      (repository) => repository.deleteEntry(type, id),
      translate(`${type}.deleted`),
    );
  }

  function undoAddEntry(entry: Entry): void {
    if (!deleteEntry(entry)) {
      showErrorToast(translate('form.deleteFailed'));
    }
  }

  function addEntry(draft: EntryDraft, toastPosition?: ToastOptions['position']): boolean {
    const now = Date.now();
    const entry: Entry = { ...draft, id: randomUUID(), createdAt: now, updatedAt: now };
    return writeWithToast(
      (repository) => repository.addEntry(entry),
      translate(`${draft.type}.saved`),
      { onUndo: () => undoAddEntry(entry), position: toastPosition },
    );
  }

  function updateEntry({ id, createdAt }: Entry, draft: EntryDraft): boolean {
    const entry: Entry = { ...draft, id, createdAt, updatedAt: Date.now() };
    return writeWithToast(
      (repository) => repository.updateEntry(entry),
      translate(`${draft.type}.saved`),
    );
  }

  return { addEntry, updateEntry, deleteEntry };
}
