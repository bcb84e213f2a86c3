import { sumBy } from '@/logic/arithmetic';

/** Horizontal space that a segment needs beyond the width of its label. */
const LABEL_PADDING = 14;

/** In percent of the control's size. */
interface SegmentCell {
  left: number;
  top: number;
  width: number;
  height: number;
}

function buildGridCells(cellCount: number, columnCount: number): SegmentCell[] {
  const width = 100 / columnCount;
  const height = (100 * columnCount) / cellCount;
  return Array.from({ length: cellCount }, (_, index) => ({
    left: (index % columnCount) * width,
    top: Math.floor(index / columnCount) * height,
    width,
    height,
  }));
}

function buildProportionalCells(minWidths: readonly number[]): SegmentCell[] {
  const totalWidth = sumBy(minWidths, (width) => width);
  return minWidths.map((minWidth, index) => ({
    left: (100 * sumBy(minWidths.slice(0, index), (width) => width)) / totalWidth,
    top: 0,
    width: (100 * minWidth) / totalWidth,
    height: 100,
  }));
}

/** Prefers one row of equal cells, then one row sized by label, then two columns, then one. */
export function calculateSegmentCells(
  labelWidths: readonly number[],
  controlWidth: number,
): SegmentCell[] {
  const minWidths = labelWidths.map((width) => width + LABEL_PADDING);
  const cellCount = minWidths.length;
  const maxColumnCount = Math.floor(controlWidth / Math.max(...minWidths));
  if (maxColumnCount >= cellCount) {
    return buildGridCells(cellCount, cellCount);
  }
  if (sumBy(minWidths, (width) => width) <= controlWidth) {
    return buildProportionalCells(minWidths);
  }
  return buildGridCells(cellCount, maxColumnCount >= 2 && cellCount % 2 === 0 ? 2 : 1);
}
