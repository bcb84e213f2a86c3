import { curveCatmullRomClosed, lineRadial, pointRadial } from 'd3-shape';

/** Coordinates are relative to the centre of a square of this size. */
export const DONUT_VIEW_SIZE = 120;
export const DOUGH_RADIUS = 35.5;
export const DOUGH_THICKNESS = 39;
export const SHADOW_OFFSET = 2.5;

export const DONUT_COLORS = {
  dough: '#F6C177',
  shadow: '#D9924A',
  strawberry: '#FF6FA8',
  chocolate: '#5A2E1B',
} as const;

const OUTLINE_POINT_COUNT = 72;
const SPRINKLE_COUNT = 17;
const SPRINKLE_HALF_LENGTH = 2.3;
export const SPRINKLE_THICKNESS = 2.6;
const SPRINKLE_COLORS = ['#FFFFFF', '#FFE066', '#6EE7F2', '#FFFFFF', '#B9A2FF'];

function buildOutlinePath(getRadius: (angle: number) => number): string {
  const angles = Array.from(
    { length: OUTLINE_POINT_COUNT },
    (_, index) => (2 * Math.PI * index) / OUTLINE_POINT_COUNT,
  );
  return (
    lineRadial<number>()
      .angle((angle) => angle)
      .radius(getRadius)
      .curve(curveCatmullRomClosed)(angles) ?? ''
  );
}

function buildSprinkle(index: number): { path: string; color: string } {
  const [x, y] = pointRadial(
    0.22 + (2 * Math.PI * index) / SPRINKLE_COUNT,
    index % 2 === 0 ? 30.5 : 39,
  );
  const [dx, dy] = pointRadial(Math.PI / 2 + index * 1.17, SPRINKLE_HALF_LENGTH);
  return {
    path: `M${x - dx} ${y - dy}L${x + dx} ${y + dy}`,
    color: SPRINKLE_COLORS[index % SPRINKLE_COLORS.length],
  };
}

/** An outer and an inner outline, to be filled with the even-odd rule. */
export const GLAZE_PATH =
  buildOutlinePath((angle) => 48 + 1.6 * Math.sin(9 * angle) + Math.sin(angle)) +
  buildOutlinePath((angle) => 21.5 + 0.6 * Math.sin(5 * angle));

export const SPRINKLES = Array.from({ length: SPRINKLE_COUNT }, (_, index) => buildSprinkle(index));
