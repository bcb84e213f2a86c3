import { useMemo } from 'react';

import type { BackupStatus } from '@/logic/backup/status';
import type { ExpenseCategory } from '@/logic/categories';
import type { DateRange, DateString } from '@/logic/dates';
import type { EntryOfType, EntryType, SaleDraft } from '@/logic/entries';
import { getPeriod, type PeriodUnit } from '@/logic/periods';
import { calculateChannelTotals, type ChannelTotal, type SaleGroup } from '@/logic/saleGroups';
import type { DayStock } from '@/logic/stock';
import type { WeekdayAverage } from '@/logic/suggestions';
import type { PeriodSummary } from '@/logic/summary';

import { useSettings } from './DataProvider';
import {
  hasAnyEntry,
  readDayStock,
  readFrequentSales,
  readPeriodReport,
  readRecentEntries,
  readSummary,
  readWeekdayAverage,
  type PeriodReport,
} from './queries';
import { useRepository } from './useRepository';
import { useToday } from './useToday';

// Each hook repeats its query only after a write or when an argument changes by value.

export function useCategories(): ExpenseCategory[] {
  const repository = useRepository();
  return useMemo(() => repository.listCategories(), [repository]);
}

export function useIsCategoryInUse(categoryId: string): boolean {
  const repository = useRepository();
  return useMemo(() => repository.isCategoryInUse(categoryId), [repository, categoryId]);
}

export function useBackupStatus(): BackupStatus {
  const repository = useRepository();
  return useMemo(() => repository.getBackupStatus(), [repository]);
}

export function useHasAnyEntry(): boolean {
  const repository = useRepository();
  return useMemo(() => hasAnyEntry(repository), [repository]);
}

export function useSummary({ start, end }: DateRange): PeriodSummary {
  const repository = useRepository();
  return useMemo(() => readSummary(repository, { start, end }), [repository, start, end]);
}

export function useChannelTotals({ start, end }: DateRange): ChannelTotal[] {
  const repository = useRepository();
  return useMemo(
    () => calculateChannelTotals(repository.getSaleGroups({ start, end })),
    [repository, start, end],
  );
}

/** Returns the report of the day, week or month that contains `date`. */
export function usePeriodReport(unit: PeriodUnit, date: DateString): PeriodReport {
  const repository = useRepository();
  const { weekStart } = useSettings();
  const today = useToday();
  return useMemo(
    () => readPeriodReport(repository, getPeriod(unit, date, weekStart), weekStart, today),
    [repository, unit, date, weekStart, today],
  );
}

export function useDayStock(date: DateString, editedSale: SaleDraft | null): DayStock {
  const repository = useRepository();
  return useMemo(() => readDayStock(repository, date, editedSale), [repository, date, editedSale]);
}

export function useFrequentSales(today: DateString): SaleGroup[] {
  const repository = useRepository();
  return useMemo(() => readFrequentSales(repository, today), [repository, today]);
}

export function useRecentEntries<Type extends EntryType>(type: Type): EntryOfType<Type>[] {
  const repository = useRepository();
  return useMemo(() => readRecentEntries(repository, type), [repository, type]);
}

export function useWeekdayAverage(date: DateString): WeekdayAverage | null {
  const repository = useRepository();
  return useMemo(() => readWeekdayAverage(repository, date), [repository, date]);
}
