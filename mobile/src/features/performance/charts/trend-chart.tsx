import { formatDate } from '@branchline/domain/core/format';
import type { CalendarDate } from '@branchline/domain/core/time';
import { METRIC_NAMES, type Metric } from '@branchline/domain/performance/measure';
import { formatValue } from '@branchline/domain/performance/wording';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { Column, Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { color, tint } from '@/src/lib/theme';
import { ChartSurface, ChartText } from './chart-surface';
import { linePath, scaleFor } from './geometry';

interface TrendChartProps {
  metric: Metric;
  dates: CalendarDate[];
  series: { name: string; values: (number | null)[] }[];
  target?: number;
}

const HEIGHT = 132;
const plotOf = (width: number) => ({ left: 28, right: width - 6, top: 8, bottom: HEIGHT - 22 });

/** Lines differ in their dashes as well as their colour. */
const STROKES = [
  { stroke: color.accent },
  { stroke: tint.caution.ink, strokeDasharray: '7 6' },
  { stroke: tint.good.ink, strokeDasharray: '0.1 5' },
  { stroke: color.ink, strokeDasharray: '10 5 0.1 5' },
].map((look) => ({ ...look, strokeWidth: 2.5, strokeLinecap: 'round' as const }));
const TARGET_STROKE = { stroke: color.inkQuiet, strokeDasharray: '3 3' };

function Key({ look, text }: { look: object | undefined; text: string }): ReactElement {
  return (
    <Row gap="xs">
      <View aria-hidden>
        <Svg width={26} height={8}>
          <Line x1={2} x2={24} y1={4} y2={4} {...look} />
        </Svg>
      </View>
      <Words variant="caption">{text}</Words>
    </Row>
  );
}

/** Each point is a metric over the seven days up to its date. Touching the chart reads out that date's values. */
export function TrendChart({ metric, dates, series, target }: TrendChartProps): ReactElement | null {
  const [touched, setTouched] = useState<CalendarDate>();
  const all = series.flatMap(({ values }) => values);
  if (dates.length < 2 || all.every((value) => value === null)) return null;
  const last = dates.length - 1;
  const chosen = touched && dates.includes(touched) ? dates.indexOf(touched) : last;
  const day = (index: number): string => formatDate(dates[index] ?? '', 'D MMM');
  const spoken = series.map(
    ({ name, values }) =>
      `${name}: ${values.map((value, index) => `${day(index)} ${formatValue(metric, value)}`).join(', ')}`,
  );
  function touch(x: number, _y: number, width: number): void {
    const { left, right } = plotOf(width);
    setTouched(dates[Math.max(0, Math.min(last, Math.round((last * (x - left)) / (right - left))))]);
  }

  function draw(width: number): ReactElement {
    const plot = plotOf(width);
    const scale = scaleFor([...all, target ?? null], plot, dates.length);
    const across = (value: number) => ({ x1: plot.left, x2: plot.right, y1: scale.y(value), y2: scale.y(value) });
    const x = scale.x(chosen);
    return (
      <>
        {scale.ticks.map((tick) => (
          <G key={tick}>
            <Line {...across(tick)} stroke={color.line} />
            <ChartText x={plot.left - 6} y={scale.y(tick) + 4} textAnchor="end">
              {tick}
            </ChartText>
          </G>
        ))}
        {(last > 1 ? [0, last >> 1, last] : [0, last]).map((index) => (
          <ChartText
            key={index}
            x={scale.x(index)}
            y={HEIGHT - 4}
            textAnchor={index === 0 ? 'start' : index === last ? 'end' : 'middle'}
          >
            {day(index)}
          </ChartText>
        ))}
        {target === undefined ? null : <Line {...across(target)} {...TARGET_STROKE} />}
        <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={color.lineStrong} />
        {series.map(({ values }, index) => {
          const value = values[chosen];
          return (
            <G key={index}>
              <Path d={linePath(values, scale)} fill="none" strokeLinejoin="round" {...STROKES[index]} />
              {value == null ? null : (
                <Circle
                  cx={x}
                  cy={scale.y(value)}
                  r={4}
                  fill={color.surface}
                  stroke={STROKES[index]?.stroke}
                  strokeWidth={2}
                />
              )}
            </G>
          );
        })}
      </>
    );
  }

  return (
    <Column gap="xs">
      <ChartSurface height={HEIGHT} label={`${METRIC_NAMES[metric]} trend. ${spoken.join('. ')}`} onTouch={touch}>
        {draw}
      </ChartSurface>
      <Row wrap>
        <Words variant="captionStrong">7 days to {day(chosen)}</Words>
        {series.map(({ name, values }, index) => (
          <Key
            key={index}
            look={STROKES[index]}
            text={(series.length > 1 ? `${name}: ` : '') + formatValue(metric, values[chosen] ?? null)}
          />
        ))}
        {target === undefined ? null : <Key look={TARGET_STROKE} text="Target" />}
      </Row>
    </Column>
  );
}
