import { calculateSalePricing } from '@/logic/entries';
import { MAX_AMOUNT } from '@/logic/limits';
import { INITIAL_SNAPSHOT } from '@/logic/snapshot';

import { createSampleSnapshot, SAMPLE_SIZES } from '../../dev/sampleData';
import {
  buildExpenseEntry,
  buildProductionEntry,
  buildSaleEntry,
  TEST_DATE,
} from '../../test/support/builders';

/** Scales an entry so that a day's totals have ten digits, and lengthens one label. */
function enlargeEntry(entry) {
  switch (entry.type) {
    case 'production':
      return { ...entry, quantity: entry.quantity * 400 };
    case 'sale':
      return {
        ...entry,
        ...calculateSalePricing(entry.quantity * 400, 'unit', entry.unitPrice * 40),
        channel:
          entry.channel === 'Orders' ? 'Pesanan rutin koperasi sekolah menengah' : entry.channel,
      };
    default:
      return { ...entry, amount: Math.min(MAX_AMOUNT, entry.amount * 25_000) };
  }
}

export function buildProfileSnapshot(profile, entries = []) {
  return {
    ...INITIAL_SNAPSHOT,
    settings: { ...INITIAL_SNAPSHOT.settings, textScale: profile.textScale },
    entries: profile.hasExtremeData ? entries.map(enlargeEntry) : entries,
  };
}

export function buildDemoSnapshot(profile) {
  return buildProfileSnapshot(
    profile,
    createSampleSnapshot({ ...SAMPLE_SIZES.demo, lastDate: TEST_DATE, seed: 1 }).entries,
  );
}

/** Today is oversold, yesterday is a loss, Tuesday is an outlier, and last week has only production. */
export function buildEdgeCaseSnapshot(profile) {
  return buildProfileSnapshot(profile, [
    buildProductionEntry({ date: TEST_DATE, quantity: 4 }),
    buildSaleEntry({ date: TEST_DATE, quantity: 6, unitPrice: 3_000 }),
    buildProductionEntry({ date: '2027-01-08', quantity: 8 }),
    buildSaleEntry({ date: '2027-01-08', quantity: 3, unitPrice: 3_000 }),
    buildExpenseEntry({ date: '2027-01-08', amount: 45_000 }),
    buildExpenseEntry({ date: '2027-01-08', amount: 22_000, categoryId: 'gas' }),
    buildProductionEntry({ date: '2027-01-05', quantity: 250 }),
    buildSaleEntry({ date: '2027-01-05', quantity: 240, unitPrice: 3_000 }),
    buildProductionEntry({ date: '2026-12-30', quantity: 40 }),
  ]);
}
