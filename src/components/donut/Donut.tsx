import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { DURATION_MS } from '@/theme/metrics';

import {
  DONUT_COLORS,
  DONUT_VIEW_SIZE,
  DOUGH_RADIUS,
  DOUGH_THICKNESS,
  GLAZE_PATH,
  SHADOW_OFFSET,
  SPRINKLE_THICKNESS,
  SPRINKLES,
} from './donutGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const CIRCUMFERENCE = 2 * Math.PI * DOUGH_RADIUS;
const VIEW_BOX = [
  -DONUT_VIEW_SIZE / 2,
  -DONUT_VIEW_SIZE / 2,
  DONUT_VIEW_SIZE,
  DONUT_VIEW_SIZE,
].join(' ');
const RING = { r: DOUGH_RADIUS, strokeWidth: DOUGH_THICKNESS, fill: 'none' };

interface DonutProps {
  size: number;
  glaze: 'strawberry' | 'chocolate';
  /** From 0 to 1, clockwise from the top. */
  glazedFraction: number;
}

export function Donut({ size, glaze, glazedFraction }: DonutProps): ReactElement {
  const animatedFraction = useDerivedValue(() =>
    withTiming(glazedFraction, { duration: DURATION_MS.value }),
  );
  // The unglazed part is a dough-coloured dash drawn over the glaze. The offset moves the gap of
  // the dash pattern onto the glazed part. It is never 0, which react-native-svg treats as unset.
  const coverProps = useAnimatedProps(() => ({
    strokeDashoffset: (2 - animatedFraction.get()) * CIRCUMFERENCE,
  }));

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle {...RING} cy={SHADOW_OFFSET} stroke={DONUT_COLORS.shadow} />
        <Circle {...RING} stroke={DONUT_COLORS.dough} />
        <Path d={GLAZE_PATH} fill={DONUT_COLORS[glaze]} fillRule="evenodd" />
        {SPRINKLES.map(({ path, color }) => (
          <Path
            key={path}
            d={path}
            stroke={color}
            strokeWidth={SPRINKLE_THICKNESS}
            strokeLinecap="round"
          />
        ))}
        <G transform="rotate(-90)">
          <AnimatedCircle
            {...RING}
            stroke={DONUT_COLORS.dough}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={coverProps}
          />
        </G>
      </Svg>
    </View>
  );
}
