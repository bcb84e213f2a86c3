import * as fc from 'fast-check';

import { en } from '@/i18n/en';
import { parseBackup } from '@/logic/backup/parseBackup';
import { serializeBackup } from '@/logic/backup/serializeBackup';
import { INITIAL_BACKUP_STATUS } from '@/logic/backup/status';
import { getDayRange, listDates } from '@/logic/dates';
import { getPeriod } from '@/logic/periods';
import { INITIAL_SNAPSHOT } from '@/logic/snapshot';
import { readSummary } from '@/state/queries';

import { createDateArbitrary, PROPERTY_OPTIONS, snapshotArbitrary } from '../support/arbitraries';
import { BACKUP_TEXT, editBackup } from '../support/backupFiles';
import { openTestRepository } from '../support/testDatabase';

let repository;

beforeEach(async () => {
  repository = await openTestRepository();
});

function listPaths(value, prefix = '') {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    prefix + key,
    ...listPaths(child, `${prefix}${key}.`),
  ]);
}

it("gives a period's money and counts as the sum of its days", () => {
  const periodArbitrary = fc
    .tuple(
      fc.constantFrom('week', 'month'),
      createDateArbitrary('2026-12-27', 14),
      fc.constantFrom('mon', 'sun'),
    )
    .map((periodArguments) => getPeriod(...periodArguments));

  fc.assert(
    fc.property(snapshotArbitrary, periodArbitrary, (snapshot, period) => {
      repository.replaceAllData(snapshot, INITIAL_BACKUP_STATUS);
      const days = listDates(period).map((date) => readSummary(repository, getDayRange(date)));

      for (const field of [
        'produced',
        'sold',
        'turnover',
        'expenses',
        'productionCost',
        'result',
      ]) {
        expect(readSummary(repository, period)[field]).toBe(
          days.reduce((sum, day) => sum + day[field], 0),
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns identical rows and settings after export, delete all and restore', () => {
  fc.assert(
    fc.property(snapshotArbitrary, (snapshot) => {
      repository.replaceAllData(snapshot, INITIAL_BACKUP_STATUS);

      const text = serializeBackup(repository.readSnapshot(), 1);
      repository.replaceAllData(INITIAL_SNAPSHOT, INITIAL_BACKUP_STATUS);
      repository.replaceAllData(parseBackup(text).value.snapshot, INITIAL_BACKUP_STATUS);

      const restored = repository.readSnapshot();
      expect({ ...restored, entries: new Set(restored.entries) }).toEqual({
        ...snapshot,
        entries: new Set(snapshot.entries),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('either restores a mutated backup or refuses it with a cause', () => {
  const valueArbitrary = fc.oneof(
    fc.constant(undefined),
    fc.jsonValue(),
    fc.integer(),
    fc.nat(20),
    fc.string({ unit: 'binary' }),
  );
  const mutatedTextArbitrary = fc.oneof(
    fc
      .tuple(fc.constantFrom(...listPaths(JSON.parse(BACKUP_TEXT))), valueArbitrary)
      .map(([path, value]) => editBackup(path, value)),
    fc
      .tuple(fc.nat(BACKUP_TEXT.length), fc.nat(3), fc.string({ maxLength: 3 }))
      .map(
        ([index, removedLength, insertedText]) =>
          BACKUP_TEXT.slice(0, index) + insertedText + BACKUP_TEXT.slice(index + removedLength),
      ),
  );

  fc.assert(
    fc.property(mutatedTextArbitrary, (text) => {
      const backup = parseBackup(text);

      if (backup.ok) {
        repository.replaceAllData(backup.value.snapshot, INITIAL_BACKUP_STATUS);
        expect(new Set(repository.readSnapshot().entries)).toEqual(
          new Set(backup.value.snapshot.entries),
        );
      } else {
        expect(Object.keys(en)).toContain(`backupError.${backup.error.cause}`);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 3000 },
  );
});
