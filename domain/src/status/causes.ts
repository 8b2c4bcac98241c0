import type { Audit } from '../audits/records';
import type { HandSetStatus } from '../branches/records';
import { formatAge, formatNumber } from '../core/format';
import type { Instant } from '../core/time';
import type { Issue } from '../issues/records';
import type { Cause } from './records';

export const ATTENTION_SEVERITY = 3;
export const ATTENTION_SCORE = 70;

export interface Evidence {
  /** Unresolved issues of severity 3. */
  issues: Pick<Issue, 'id' | 'title' | 'createdAt' | 'createdBy'>[];
  /** The latest submitted audit of each type. */
  audits: (Pick<Audit, 'id' | 'type' | 'templateName' | 'auditorId'> & { score: number; submittedAt: Instant })[];
}

export const handCause = ({ note, at, by }: HandSetStatus): Cause => ({
  kind: 'hand',
  id: null,
  title: note,
  since: at,
  by,
});

/** Issues first, then audits, then the hand setting; the oldest first within each. */
export function causesOf({ issues, audits }: Evidence, byHand: HandSetStatus | null): Cause[] {
  const oldestFirst = (causes: Cause[]): Cause[] => causes.sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
  return [
    ...oldestFirst(
      issues.map(({ id, title, createdAt, createdBy }) => ({
        kind: 'issue',
        id,
        title,
        since: createdAt,
        by: createdBy,
      })),
    ),
    ...oldestFirst(
      audits
        .filter((audit) => audit.score < ATTENTION_SCORE)
        .map(({ id, templateName, submittedAt, auditorId, type, score }) => ({
          kind: 'audit',
          id,
          title: templateName,
          since: submittedAt,
          by: auditorId,
          audit: { type, score },
        })),
    ),
    ...(byHand ? [handCause(byHand)] : []),
  ];
}

/** One decimal, and never rounded up to the mark that it missed. */
export const formatAuditScore = (score: number): string =>
  formatNumber(score < ATTENTION_SCORE ? Math.min(score, ATTENTION_SCORE - 0.1) : score, 1);

/** "Freezer failure" or "Audit 62.5". */
export const causeName = ({ audit, title }: Cause): string =>
  audit
    ? `${audit.type === 'opening' ? 'Opening audit' : 'Audit'} ${formatAuditScore(audit.score)}`
    : title || 'Flagged by hand';

/** "Freezer failure, 3 h" or "Audit 62.5". */
export const reasonFor = (cause: Cause, now: Instant): string =>
  cause.audit ? causeName(cause) : `${causeName(cause)}, ${formatAge(Date.parse(now) - Date.parse(cause.since))}`;

export function whatClears({ kind, audit }: Cause): string {
  if (audit) return `Clears when a newer ${audit.type} audit scores ${ATTENTION_SCORE} or more`;
  return kind === 'issue' ? 'Clears when this issue is resolved' : 'Clears when the status is set to open or closed';
}
