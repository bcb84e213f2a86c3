import { DEFAULT_CATEGORIES, type ExpenseCategory } from './categories';
import type { Entry } from './entries';
import { DEFAULT_SETTINGS, type Settings } from './settings';

/** Everything that the seller has stored. */
export interface Snapshot {
  settings: Settings;
  categories: ExpenseCategory[];
  entries: Entry[];
}

export const INITIAL_SNAPSHOT: Snapshot = {
  settings: DEFAULT_SETTINGS,
  categories: DEFAULT_CATEGORIES,
  entries: [],
};
