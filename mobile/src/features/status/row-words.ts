import type { BranchStatus } from '@branchline/domain/branches/records';
import { formatNumber } from '@branchline/domain/core/format';
import type { Instant } from '@branchline/domain/core/time';
import { visitorGap } from '@branchline/domain/status/board';
import { reasonFor } from '@branchline/domain/status/causes';
import type { BoardRow, SignalKind } from '@branchline/domain/status/records';
import type { Tint } from '@/src/lib/theme';

export const STATUS_TINTS: Record<BranchStatus, Tint> = { attention: 'bad', open: 'good', closed: 'neutral' };

/** Not knowing, or a gap in the set-up, is quieter than work that was not done. */
export const signalTint = (kind: SignalKind): Tint =>
  kind === 'nobody_in' || kind === 'overdue' ? 'caution' : 'neutral';

/** The one thing to know about a branch, and how many more there are. */
export function headlineOf(
  { causes, signals, openingText, status }: BoardRow,
  now: Instant,
): { text: string; tone: Tint; more: number } {
  const [[cause], [signal]] = [causes, signals];
  const more = causes.length + signals.length - 1;
  if (cause) return { text: reasonFor(cause, now), tone: 'bad', more };
  if (signal && status === 'open' && signal.kind !== 'no_manager')
    return { text: signal.text, tone: signalTint(signal.kind), more };
  return { text: [openingText, ...signals.map(({ text }) => text)].join(' · '), tone: 'neutral', more: 0 };
}

export const placeOf = ({ region, addressText, code }: BoardRow): string =>
  [region, addressText || code].filter(Boolean).join(' · ');

/** "+12% on usual", or with nothing counted today, "usually 120". */
export function againstUsual(row: BoardRow): string | undefined {
  const gap = visitorGap(row);
  if (gap === null) return row.visitorsUsual ? `usually ${formatNumber(row.visitorsUsual)}` : undefined;
  return gap === 0 ? 'as usual' : `${gap > 0 ? '+' : '−'}${formatNumber(Math.abs(gap))}% on usual`;
}
