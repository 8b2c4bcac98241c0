import { formatHour, formatNumber } from '@branchline/domain/core/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { Column, Row } from '@/components/ui/flex';
import { Words } from '@/components/ui/words';
import { color, font } from '@/src/lib/theme';

const [HEIGHT, TOP, FLOOR, AXIS] = [150, 8, 130, 40];
const TICK = { fontFamily: font.regular, fontSize: 11, fill: color.inkSoft };

interface HourBarsProps {
  /** 24 counts, null for an hour that has none. */
  hours: readonly (number | null)[];
  /** Drawn as a mark across each bar. */
  usual?: readonly (number | null)[] | null;
  /** What the chart shows, for screen readers. */
  label: string;
}

/** The smallest round, even number that is not below a value. */
function axisTop(highest: number): number {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(highest / 2)));
  return Math.max(10, Math.ceil(highest / step) * step);
}

/**
 * Visitors per hour. Touching an hour reads out its count.
 * @example <HourBars hours={today} usual={averages} label="Visitors today" />
 */
export function HourBars({ hours, usual, label }: HourBarsProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number | null>(null);
  const top = axisTop(Math.max(...[...hours, ...(usual ?? [])].map((value) => value ?? 0)));
  const slot = (width - AXIS) / 24;
  const xOf = (hour: number): number => AXIS + hour * slot;
  const yOf = (value: number): number => FLOOR - (value / top) * (FLOOR - TOP);
  const counted = hours.flatMap((value, hour) => (value === null ? [] : `${formatHour(hour)} ${formatNumber(value)}`));

  function touch({ nativeEvent }: GestureResponderEvent): void {
    setTouched(Math.min(23, Math.max(0, Math.floor((nativeEvent.locationX - AXIS) / slot))));
  }
  function reading(hour: number): string {
    const count = hours[hour] == null ? 'no count' : `${formatNumber(hours[hour])} visitors`;
    return `${formatHour(hour)} · ${count}${usual?.[hour] == null ? '' : `, usually ${formatNumber(usual[hour])}`}`;
  }

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={`${label}: ${counted.join(', ') || 'no counts'}`}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        {width > AXIS ? (
          <Svg width={width} height={HEIGHT} style={styles.drawing}>
            {touched === null ? null : (
              <Rect x={xOf(touched)} y={TOP} width={slot} height={FLOOR - TOP} fill={color.sunken} />
            )}
            {[0, top / 2, top].flatMap((value) => [
              <Line key={`line ${value}`} x1={AXIS} x2={width} y1={yOf(value)} y2={yOf(value)} stroke={color.line} />,
              <Text key={value} x={AXIS - 4} y={yOf(value) + 4} textAnchor="end" {...TICK}>
                {formatNumber(value)}
              </Text>,
            ])}
            {hours.map((value, hour) => {
              if (value === null) return null;
              // A count of zero keeps a sliver, which tells it from an hour with no count.
              const height = Math.max(1, FLOOR - yOf(value));
              return (
                <Rect
                  key={hour}
                  x={xOf(hour) + slot * 0.15}
                  y={FLOOR - height}
                  width={slot * 0.7}
                  height={height}
                  rx={2}
                  fill={color.accent}
                />
              );
            })}
            {usual?.map((value, hour) =>
              value === null ? null : (
                <Rect key={hour} x={xOf(hour)} y={yOf(value) - 1} width={slot - 1} height={2} fill={color.ink} />
              ),
            )}
            {[0, 6, 12, 18].map((hour) => (
              <Text key={hour} x={xOf(hour + 0.5)} y={HEIGHT - 4} textAnchor="middle" {...TICK}>
                {formatHour(hour)}
              </Text>
            ))}
          </Svg>
        ) : null}
      </View>
      <Row spread>
        <Words variant={touched === null ? 'caption' : 'captionStrong'} tone="soft">
          {touched === null ? 'Touch an hour for its count' : reading(touched)}
        </Words>
        {usual?.some((value) => value !== null) ? (
          <Row gap="xs">
            <View style={styles.usual} />
            <Words variant="caption" tone="soft">
              Usual
            </Words>
          </Row>
        ) : null}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  usual: { width: 12, height: 2, backgroundColor: color.ink },
});
