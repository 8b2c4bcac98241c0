import { formatScore } from '@branchline/domain/performance/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { color } from '@/src/lib/theme';
import { linePath, scaleFor } from './geometry';

const HEIGHT = 28;

/** The shape of a trend, beside the figure that it leads up to. */
export function Sparkline({ values, width = 56 }: { values: (number | null)[]; width?: number }): ReactElement {
  const known = values.filter((value) => value !== null);
  if (known.length < 2) return <View style={{ width }} />;
  const scale = scaleFor(values, { left: 2, right: width - 2, top: 2, bottom: HEIGHT - 2 }, values.length);
  return (
    <View role="img" aria-label={`Trend from ${formatScore(known[0] ?? null)} to ${formatScore(known.at(-1) ?? null)}`}>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={linePath(values, scale)}
          fill="none"
          stroke={color.accent}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
