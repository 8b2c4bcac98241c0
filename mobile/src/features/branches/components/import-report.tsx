import { summariseWeek } from '@branchline/domain/branches/hours-text';
import type { ImportProblem, ImportResult } from '@branchline/domain/branches/records';
import { formatNumber } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import type { ReactElement } from 'react';
import { Figure } from '@/components/ui/figure';
import { Row } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';

const MOST_PROBLEMS_SHOWN = 100;
const OUTCOMES = {
  new: { label: 'New', tone: 'good' },
  changed: { label: 'Changed', tone: 'accent' },
  unchanged: { label: 'Same', tone: 'neutral' },
} as const;

export function ImportProblems({ name, problems }: { name: string; problems: ImportProblem[] }): ReactElement {
  const hidden = problems.length - MOST_PROBLEMS_SHOWN;
  return (
    <>
      <Notice
        tone="bad"
        message={`${countOf(problems.length, 'problem')}, so nothing was saved. Correct the file and choose it again.`}
      />
      <Panel title={name}>
        {problems.slice(0, MOST_PROBLEMS_SHOWN).map(({ row, message }, index) => (
          <Words key={index}>
            <Words variant="strong">Row {row}. </Words>
            {message}
          </Words>
        ))}
        {hidden > 0 ? <Words tone="soft">And {formatNumber(hidden)} more.</Words> : null}
      </Panel>
    </>
  );
}

export function ImportCounts({ name, result }: { name: string; result: ImportResult }): ReactElement {
  return (
    <Panel title={name}>
      <Row top>
        <Figure label="New" value={formatNumber(result.created)} />
        <Figure label="Changed" value={formatNumber(result.updated - result.unchanged)} />
        <Figure label="Unchanged" value={formatNumber(result.unchanged)} />
      </Row>
    </Panel>
  );
}

/** What would be saved, as it was understood. */
export function ImportPreview({ result }: { result: ImportResult }): ReactElement {
  const { sample, invites, ignoredColumns, created, updated } = result;
  const emails =
    invites
      .slice(0, 3)
      .map((invite) => invite.email)
      .join(', ') + (invites.length > 3 ? ', …' : '');
  return (
    <>
      {ignoredColumns.length > 0 ? (
        <Notice tone="caution" message={`These columns are not used: ${ignoredColumns.join(', ')}`} />
      ) : null}
      {invites.length > 0 ? (
        <Notice message={`${countOf(invites.length, 'manager')} will be invited: ${emails}`} />
      ) : null}
      <Panel title={created + updated > sample.length ? `The first ${sample.length} rows` : 'Rows'}>
        {sample.map(({ code, name, addressText, region, timeZone, hours, archived, outcome }, index) => (
          <LineItem
            key={index}
            title={archived ? `${name} (stays archived)` : name}
            detail={`${[code, addressText, region, timeZone].filter(Boolean).join(' · ')}\n${summariseWeek(hours)}`}
            trailing={<Pill {...OUTCOMES[outcome]} />}
          />
        ))}
      </Panel>
    </>
  );
}
