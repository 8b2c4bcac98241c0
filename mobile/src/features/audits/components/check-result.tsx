import { pendingPhotos } from '@branchline/domain/audits/photo-check';
import type { AuditItemResult, PhotoMatch } from '@branchline/domain/audits/records';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/ui/flex';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { usePhotosUnsent } from '../use-audits';

const MATCH_NAMES: Record<PhotoMatch, string> = { match: 'Match', mismatch: 'Mismatch', unsure: 'Unsure' };

/** What the photo check says about an item's photos. */
export function CheckResult({ item }: { item: AuditItemResult }): ReactElement | null {
  const { aiMatch, aiConfidence, aiNote, needsReview } = item;
  const pending = pendingPhotos(item);
  const unsent = usePhotosUnsent(pending);
  if (pending.length === 0 && !aiMatch && !needsReview) return null;
  return (
    <Column gap="xs">
      <Row wrap>
        {needsReview ? <Pill label="Review" tone="caution" dot /> : null}
        {aiMatch ? <Pill label={MATCH_NAMES[aiMatch]} tone={needsReview ? 'neutral' : 'good'} /> : null}
        {pending.length > 0 ? <Pill label={unsent ? 'Waiting to upload' : 'Checking'} tone="accent" dot /> : null}
      </Row>
      {aiNote ? (
        <Words variant="caption" tone="soft">
          {/* Rounded down, so that a photo under the threshold never reads as 60%. */}
          {aiConfidence === null ? '' : `${Math.floor(100 * aiConfidence + 1e-9)}% confidence in a match. `}
          {aiNote}
        </Words>
      ) : null}
    </Column>
  );
}
