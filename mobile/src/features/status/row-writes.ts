import type { Branch } from '@branchline/domain/branches/records';
import { toInstant } from '@branchline/domain/core/time';
import { issueApi } from '@branchline/domain/issues/api';
import { statusApi } from '@branchline/domain/status/api';
import { ATTENTION_SEVERITY, handCause } from '@branchline/domain/status/causes';
import type { BoardRow, Cause } from '@branchline/domain/status/records';
import { standingOf, statusOf } from '@branchline/domain/status/standing';
import { branchesCreatedBy, branchWithWrites, fieldsEditedBy } from '@/src/features/branches/branch-writes';
import { isWriteTo, type QueuedWrite } from '@/src/lib/queue/queued-write';

// What this device's queued writes make of the board, so that they show at once and offline.

const withoutHand = (causes: Cause[]): Cause[] => causes.filter((cause) => cause.kind !== 'hand');
const restated = (row: BoardRow): BoardRow => ({ ...row, status: statusOf(row.underneath, row.causes) });

const NO_FIGURES = {
  reasons: [],
  causes: [],
  signals: [],
  openIssues: 0,
  overdueTasks: 0,
  planPercent: null,
  visitorsToday: null,
  visitorsUsual: null,
};

/** A row under a branch's settings as they are on this device. A branch that the server has yet to see has no figures. */
export function rowUnder(branch: Branch, row?: BoardRow): BoardRow {
  const { id, name, code, addressText, region, tags, timeZone, status } = branch;
  const { underneath, text, handSetAttention } = standingOf(branch, toInstant(Date.now()));
  const causes = [...withoutHand(row?.causes ?? []), ...(handSetAttention ? [handCause(handSetAttention)] : [])];
  const fields = { id, name, code, addressText, region, tags, timeZone, status };
  return restated({ ...NO_FIGURES, ...row, ...fields, underneath, openingText: text, causes });
}

/** Logging and resolving issues. A write that the server has taken may be in the count already. */
export function issueChangeBy(write: QueuedWrite, row: BoardRow): Partial<BoardRow> | undefined {
  const others = (): Cause[] => row.causes.filter((cause) => cause.id !== write.recordId);
  const unsent = Number(write.state === 'waiting');
  if (isWriteTo(write, issueApi.create) && write.input.body.branchId === row.id) {
    const { title, severity } = write.input.body;
    const cause: Cause = { kind: 'issue', id: write.recordId, title, since: write.madeAt, by: '' };
    return {
      openIssues: row.openIssues + unsent,
      causes: severity === ATTENTION_SEVERITY ? [cause, ...others()] : row.causes,
    };
  }
  const resolves = isWriteTo(write, issueApi.move) && write.input.body.to === 'resolved';
  if (!resolves || others().length === row.causes.length) return undefined;
  return { openIssues: row.openIssues - 1, causes: others() };
}

function handChangeBy(write: QueuedWrite, row: BoardRow): Partial<BoardRow> | undefined {
  if (write.recordId !== row.id) return undefined;
  const causes = withoutHand(row.causes);
  if (isWriteTo(write, statusApi.clear)) return { causes };
  if (!isWriteTo(write, statusApi.set)) return fieldsEditedBy(write, row.id);
  const { status, note = '' } = write.input.body;
  if (status === 'attention') {
    return { causes: [...causes, handCause({ status, note, at: write.madeAt, by: '', until: null })] };
  }
  return { causes, underneath: status, openingText: `Set to ${status} by hand${note && `: ${note}`}` };
}

export const rowWithWrites = (
  row: BoardRow,
  writes: QueuedWrite[],
  changeBy: (write: QueuedWrite, row: BoardRow) => Partial<BoardRow> | undefined,
): BoardRow =>
  writes.reduce((current, write) => {
    const change = changeBy(write, current);
    return change ? restated({ ...current, ...change }) : current;
  }, row);

type Board = { items: BoardRow[] };

export function overlayBoard(data: Board | undefined, queued: QueuedWrite[]): Board | undefined {
  const writes = queued.filter(({ topics }) =>
    topics.some((topic) => ['branches', 'status', 'issues'].includes(topic)),
  );
  const known = data?.items ?? [];
  const added = branchesCreatedBy(writes).filter((branch) => !known.some((row) => row.id === branch.id));
  if (writes.length === 0 || (!data && added.length === 0)) return data;
  const rows = [...known, ...added.map((branch) => rowUnder(branchWithWrites(branch, writes)))];
  return {
    items: rows
      .map((row) => rowWithWrites(row, writes, (write, now) => handChangeBy(write, now) ?? issueChangeBy(write, now)))
      .filter((row) => !('archived' in row && row.archived)),
  };
}
