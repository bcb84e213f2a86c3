import type { EntryType } from '@/logic/entries';

import type { IconName } from './Icon';

export const ENTRY_TYPE_ICONS: Record<EntryType, IconName> = {
  production: 'disc',
  sale: 'bag-handle',
  expense: 'wallet',
};

const DEFAULT_CATEGORY_ICONS = new Map<string, IconName>([
  ['raw-materials', 'egg'],
  ['toppings', 'color-palette'],
  ['packaging', 'cube'],
  ['gas', 'flame'],
  ['transportation', 'bicycle'],
]);

export function getCategoryIcon(categoryId: string): IconName {
  return DEFAULT_CATEGORY_ICONS.get(categoryId) ?? 'pricetag';
}
