import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { isValidDate, type DateString } from '@/logic/dates';
import type { Entry, EntryOfType, EntryType } from '@/logic/entries';
import { useRepository } from '@/state/useRepository';
import { useToday } from '@/state/useToday';

export interface EntrySource<FormEntry extends Entry> {
  /** Null on a form for a new entry. */
  editedEntry: FormEntry | null;
  /** The entry that prefills the form: the edited one or the one being repeated. */
  template: FormEntry | null;
  initialDate: DateString;
}

/**
 * Reads the route parameters once: `id` edits an entry, `copyOf` repeats one, and `date` sets the
 * date of a new one. Returns null when the named entry does not exist.
 */
export function useEntrySource<Type extends EntryType>(
  type: Type,
): EntrySource<EntryOfType<Type>> | null {
  const { id, copyOf, date } = useLocalSearchParams<{
    id?: string;
    copyOf?: string;
    date?: string;
  }>();
  const repository = useRepository();
  const today = useToday();

  function readSource(): EntrySource<EntryOfType<Type>> | null {
    if (id !== undefined) {
      const entry = repository.getEntry(type, id);
      return entry && { editedEntry: entry, template: entry, initialDate: entry.date };
    }
    if (copyOf !== undefined) {
      const template = repository.getEntry(type, copyOf);
      return template && { editedEntry: null, template, initialDate: today };
    }
    return {
      editedEntry: null,
      template: null,
      initialDate: date && isValidDate(date) ? date : today,
    };
  }

  const [source] = useState(readSource);
  return source;
}
