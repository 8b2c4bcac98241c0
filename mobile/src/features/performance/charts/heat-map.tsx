import { formatHour, formatNumber, NO_VALUE, WEEKDAY_NAMES } from '@branchline/domain/core/format';
import type { StaffingCell } from '@branchline/domain/performance/staffing';
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { color, tint } from '@/src/lib/theme';
import { ChartSurface, ChartText } from './chart-surface';

interface HeatMapProps {
  cells: StaffingCell[];
  shows: 'visitors' | 'perPerson';
  /** Peak hours with too few people. */
  stretched: StaffingCell[];
  selected: StaffingCell | undefined;
  onSelect: (cell: StaffingCell) => void;
}

const [LEFT, TOP, ROW, GAP] = [38, 20, 28, 1.5];

/** Weekdays across and hours down. Every cell prints its value, so that the shading is only a help. */
export function HeatMap({ cells, shows, stretched, selected, onSelect }: HeatMapProps): ReactElement {
  const hours = [...new Set(cells.map((cell) => cell.hour))].sort((a, b) => a - b);
  // The stretched hours have a look of their own, and would wash out the shades of the rest.
  const most = Math.max(1, ...cells.map((cell) => (stretched.includes(cell) ? 0 : (cell[shows] ?? 0))));
  const columnOf = (width: number): number => (width - LEFT) / 7;
  const spoken = WEEKDAY_NAMES.map((name, index) => {
    const ofDay = cells.filter((cell) => cell.weekday === index + 1).sort((a, b) => a.hour - b.hour);
    const values = ofDay.map(
      (cell) => `${formatHour(cell.hour)} ${formatNumber(cell[shows])}${cell.peak ? ' peak' : ''}`,
    );
    return `${name}: ${values.join(', ') || 'no data'}`;
  });
  function touch(x: number, y: number, width: number): void {
    const [weekday, hour] = [1 + Math.floor((x - LEFT) / columnOf(width)), hours[Math.floor((y - TOP) / ROW)]];
    const cell = cells.find((each) => each.weekday === weekday && each.hour === hour);
    if (cell) onSelect(cell);
  }

  function drawCell(cell: StaffingCell, column: number): ReactElement {
    const [x, y] = [LEFT + (cell.weekday - 1) * column, TOP + hours.indexOf(cell.hour) * ROW];
    const value = cell[shows];
    const [isStretched, isSelected] = [stretched.includes(cell), cell === selected];
    return (
      <G key={`${cell.weekday} ${cell.hour}`}>
        <Rect
          x={x + GAP}
          y={y + GAP}
          width={column - 2 * GAP}
          height={ROW - 2 * GAP}
          rx={6}
          fill={isSelected ? color.ink : isStretched ? tint.bad.edge : color.accent}
          fillOpacity={isSelected || isStretched ? 1 : 0.03 + 0.45 * ((value ?? 0) / most) ** 2}
          stroke={isStretched ? tint.bad.ink : color.ink}
          strokeWidth={cell.peak ? 1.25 : 0}
        />
        <ChartText
          x={x + column / 2}
          y={y + ROW / 2 + 4}
          textAnchor="middle"
          strong={cell.peak}
          fill={isSelected ? color.onAccent : color.ink}
        >
          {`${value === null ? NO_VALUE : Math.round(value)}${isStretched ? '!' : ''}`}
        </ChartText>
      </G>
    );
  }

  return (
    <ChartSurface
      height={TOP + hours.length * ROW}
      label={`${shows === 'visitors' ? 'Visitors' : 'Visitors per person rostered'} by weekday and hour. ${spoken.join('. ')}`}
      onTouch={touch}
    >
      {(width) => (
        <>
          {WEEKDAY_NAMES.map((name, index) => (
            <ChartText key={name} x={LEFT + (index + 0.5) * columnOf(width)} y={12} textAnchor="middle">
              {name.slice(0, 3)}
            </ChartText>
          ))}
          {hours.map((hour, index) => (
            <ChartText key={hour} x={0} y={TOP + (index + 0.5) * ROW + 4}>
              {formatHour(hour)}
            </ChartText>
          ))}
          {cells.map((cell) => drawCell(cell, columnOf(width)))}
        </>
      )}
    </ChartSurface>
  );
}
