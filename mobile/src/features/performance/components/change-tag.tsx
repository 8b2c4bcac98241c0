import { countOf } from '@branchline/domain/core/text';
import { formatChange } from '@branchline/domain/performance/wording';
import type { ReactElement } from 'react';
import { Words } from '@/components/ui/words';
import type { Tint } from '@/src/lib/theme';

export const toneOfChange = (points: number): Tint => (points > 0 ? 'good' : points < 0 ? 'bad' : 'neutral');

/** "+0.5" or "−4.1": the sign carries the meaning, and the colour repeats it. */
export function ChangeTag({ points, large }: { points: number | null; large?: boolean }): ReactElement | null {
  if (points === null) return null;
  return (
    <Words variant={large ? 'strong' : 'captionStrong'} tone={toneOfChange(points)}>
      {formatChange(points)}
    </Words>
  );
}

/** "Up 3 places". Nothing when the rank is the same or unknown. */
export function rankMove(rank: number | null, previousRank: number | null): string | undefined {
  if (rank === null || previousRank === null || rank === previousRank) return undefined;
  return `${rank < previousRank ? 'Up' : 'Down'} ${countOf(Math.abs(rank - previousRank), 'place')}`;
}
