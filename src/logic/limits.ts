export const MAX_QUANTITY = 100_000;

/** Upper limit, in minor units, of a unit price, a total price or an expense amount. */
export const MAX_AMOUNT = 1_000_000_000;

export const MAX_TARGET_MARGIN_PCT = 95;

// Text lengths count Unicode code points, as SQLite's length() does.
export const MAX_NOTE_LENGTH = 200;
export const MAX_LABEL_LENGTH = 40;
export const MAX_CURRENCY_SYMBOL_LENGTH = 8;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
