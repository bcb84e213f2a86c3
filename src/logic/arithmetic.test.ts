import { calculateMarginPct, divideRounded } from './arithmetic';

describe('divideRounded', () => {
  it.each([
    [5, 2, 3],
    [-5, 2, -3],
    [4, 3, 1],
    [9_007_199_254_740_991, 2, 4_503_599_627_370_496],
  ])('rounds %d / %d to %d', (numerator, denominator, expected) => {
    expect(divideRounded(numerator, denominator)).toBe(expected);
  });

  it('throws for a denominator of 0', () => {
    expect(() => divideRounded(1, 0)).toThrow('denominator must be positive, received 0');
  });
});

describe('calculateMarginPct', () => {
  it.each([
    [23_000, 80_000, 28.8],
    [201_000, 400_000, 50.3],
    [-1_000, 16_000, -6.3],
    [-1, 225_000, 0],
  ])('gives %d of %d as %d', (profit, revenue, expected) => {
    expect(calculateMarginPct(profit, revenue)).toBe(expected);
  });

  it('returns null without revenue', () => {
    expect(calculateMarginPct(-500, 0)).toBeNull();
  });
});
