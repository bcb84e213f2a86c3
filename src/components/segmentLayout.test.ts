import { calculateSegmentCells } from './segmentLayout';

const LABEL_WIDTHS = [26, 26, 26, 66];

it.each([
  ['equal cells', 320, [25, 25, 25, 25]],
  ['cells sized by label', 200, [20, 20, 20, 40]],
  ['two columns', 160, [50, 50, 50, 50]],
  ['one column', 159, [100, 100, 100, 100]],
])('uses %s at width %d', (_layout, controlWidth, expectedWidths) => {
  expect(calculateSegmentCells(LABEL_WIDTHS, controlWidth).map((cell) => cell.width)).toEqual(
    expectedWidths,
  );
});
