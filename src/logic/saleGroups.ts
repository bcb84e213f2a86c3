import { sumBy } from './arithmetic';
import type { SalePricing } from './entries';
import { compareStrings, getNameKey } from './text';

export const FREQUENT_SALE_DAY_COUNT = 30;
const MAX_FREQUENT_SALE_COUNT = 3;
const MIN_REPEAT_COUNT = 2;

/** The sales of a date range that share their quantity, price and channel. */
export interface SaleGroup extends SalePricing {
  channel: string | null;
  saleCount: number;
}

export interface ChannelTotal {
  /** Null for sales without a channel. */
  channel: string | null;
  turnover: number;
}

function getChannelKey(group: SaleGroup): string {
  return getNameKey(group.channel ?? '');
}

export function getSaleGroupKey(group: SaleGroup): string {
  return [group.quantity, group.total, group.priceMode, getChannelKey(group)].join(':');
}

function compareByContent(first: SaleGroup, second: SaleGroup): number {
  return (
    first.quantity - second.quantity ||
    first.total - second.total ||
    compareStrings(getSaleGroupKey(first), getSaleGroupKey(second))
  );
}

function compareByFrequency(first: SaleGroup, second: SaleGroup): number {
  return second.saleCount - first.saleCount || compareByContent(first, second);
}

/** Each partition starts with its most frequent group, whose spelling of the channel is shown. */
function partitionGroups(
  groups: readonly SaleGroup[],
  getKey: (group: SaleGroup) => string,
): SaleGroup[][] {
  const partitions = new Map<string, SaleGroup[]>();
  for (const group of [...groups].sort((first, second) => second.saleCount - first.saleCount)) {
    const key = getKey(group);
    const partition = partitions.get(key) ?? [];
    partition.push(group);
    partitions.set(key, partition);
  }
  return [...partitions.values()];
}

/**
 * Selects by frequency but orders by content: repeating a selected sale only raises its count, so
 * it changes neither the selection nor the order.
 */
export function selectFrequentSales(groups: readonly SaleGroup[]): SaleGroup[] {
  return partitionGroups(groups, getSaleGroupKey)
    .map((partition) => ({
      ...partition[0],
      saleCount: sumBy(partition, (group) => group.saleCount),
    }))
    .filter((group) => group.saleCount >= MIN_REPEAT_COUNT)
    .sort(compareByFrequency)
    .slice(0, MAX_FREQUENT_SALE_COUNT)
    .sort(compareByContent);
}

/** Returns the turnover per channel, largest first. Channels that differ only in case are one. */
export function calculateChannelTotals(groups: readonly SaleGroup[]): ChannelTotal[] {
  return partitionGroups(groups, getChannelKey)
    .map((partition) => ({
      channel: partition[0].channel,
      turnover: sumBy(partition, (group) => group.total * group.saleCount),
    }))
    .sort((first, second) => second.turnover - first.turnover);
}
