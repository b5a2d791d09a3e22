import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { ARTWORK_HEIGHT, ARTWORK_WIDTH, createArtworkStrokes } from '@/theme/artwork';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

const STROKE_WIDTH = 3.2;
const DOT_RADIUS = 5.4;

interface CourseArtworkProps {
  /** Omit it for the app's own mark. */
  courseId?: string;
  width: number;
  color?: ColorName;
}

export function CourseArtwork({
  courseId,
  width,
  color = 'onPrimaryContainer',
}: CourseArtworkProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * ARTWORK_HEIGHT) / ARTWORK_WIDTH}
        viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`}
      >
        {createArtworkStrokes(courseId).map(({ x, dotY, tailY }) => (
          <G key={x}>
            <Line
              x1={x}
              y1={tailY}
              x2={x}
              y2={dotY}
              stroke={colors[color]}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
            />
            <Circle cx={x} cy={dotY} r={DOT_RADIUS} fill={colors[color]} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
