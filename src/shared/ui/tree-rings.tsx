import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createRingPaths, RINGS_VIEW_SIZE } from './ring-paths';
import { useColors } from './theme-context';

const LOGO_RING_COUNT = 4;
/** The combined stroke width of all rings, in viewBox units. */
const TOTAL_STROKE_WIDTH = 21;

type TreeRingsProps = { size: number; ringCount?: number; highlightedCount?: number };

export function TreeRings({
  size,
  ringCount = LOGO_RING_COUNT,
  highlightedCount,
}: TreeRingsProps): ReactNode {
  const colors = useColors();
  const paths = useMemo(() => createRingPaths(ringCount), [ringCount]);
  const splitIndex = highlightedCount ?? ringCount;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${RINGS_VIEW_SIZE} ${RINGS_VIEW_SIZE}`}
        fill="none"
        strokeWidth={TOTAL_STROKE_WIDTH / ringCount}
      >
        <Path d={paths.slice(splitIndex).join('')} stroke={colors.border} />
        <Path d={paths.slice(0, splitIndex).join('')} stroke={colors.accent} />
      </Svg>
    </View>
  );
}
