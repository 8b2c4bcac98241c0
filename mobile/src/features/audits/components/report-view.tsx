import { CHECKLIST_TYPE_NAMES } from '@branchline/domain/audits/checklist';
import { ITEM_MARKS, type AuditItemResult, type AuditReport } from '@branchline/domain/audits/records';
import { ATTENTION_SCORE } from '@branchline/domain/status/causes';
import { formatMoment, formatNumber } from '@branchline/domain/core/format';
import { countOf } from '@branchline/domain/core/text';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/action-button';
import { Figure } from '@/components/ui/figure';
import { Row } from '@/components/ui/flex';
import { GroupLabel } from '@/components/ui/group-label';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { IssueCard } from '@/src/features/issues/components/issue-card';
import { PhotoStrip } from '@/src/features/media/photo-strip';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { useUnsynced } from '../use-audits';
import { scoreTone } from './audit-card';
import { CheckResult } from './check-result';
import { ItemHeading, MARK_LOOKS } from './item-heading';
import { ItemList, type AuditViewProps } from './item-list';

const FIRST_ISSUES = 5;

function Summary({ audit }: { audit: AuditReport }): ReactElement {
  const now = useNow();
  const when = formatMoment(audit.submittedAt ?? audit.startedAt, useBranches().zoneOf(audit.branchId), now);
  const auditor = useColleagues().nameOf(audit.auditorId);
  const unsynced = useUnsynced(audit.id);
  const tone = scoreTone(audit.score);
  return (
    <Panel>
      {audit.state === 'draft' ? (
        <Words variant="heading">Not submitted yet</Words>
      ) : (
        <Row wrap>
          <Words variant="figure" tone={tone}>
            {formatNumber(audit.score, 1)}
          </Words>
          <Words tone="soft">out of 100</Words>
          {tone === 'bad' ? <Pill label={`Under ${ATTENTION_SCORE}`} tone="bad" /> : null}
          {unsynced ? <Pill label="Waiting to sync" /> : null}
        </Row>
      )}
      <Words tone="soft">
        {CHECKLIST_TYPE_NAMES[audit.type]} audit · {when} · {auditor}
      </Words>
      <Row>
        {ITEM_MARKS.map((mark) => (
          <Figure
            key={mark}
            label={MARK_LOOKS[mark].label}
            value={formatNumber(audit.items.filter((item) => item.result === mark).length)}
          />
        ))}
        <Figure label="To review" value={formatNumber(audit.items.filter((item) => item.needsReview).length)} />
      </Row>
    </Panel>
  );
}

function LinkedIssues({ issues }: Pick<AuditReport, 'issues'>): ReactElement | null {
  const [all, setAll] = useState(false);
  if (issues.length === 0) return null;
  return (
    <>
      <GroupLabel text={`${countOf(issues.length, 'issue')} from this audit`} />
      {(all ? issues : issues.slice(0, FIRST_ISSUES)).map((issue) => (
        <IssueCard key={issue.id} issue={issue} />
      ))}
      {all || issues.length <= FIRST_ISSUES ? null : (
        <ActionButton label="Show all issues" variant="secondary" compact onPress={() => setAll(true)} />
      )}
    </>
  );
}

function ReportItem({ item }: { item: AuditItemResult }): ReactElement {
  return (
    <Panel testID={`item-${item.position + 1}`}>
      <Row top>
        <ItemHeading item={item} grow />
        <Pill {...(item.result ? MARK_LOOKS[item.result] : { label: 'Not marked' })} />
      </Row>
      {item.note ? <Words tone="soft">{item.note}</Words> : null}
      {item.photoKeys.length > 0 ? <PhotoStrip keys={item.photoKeys} /> : null}
      <CheckResult item={item} />
    </Panel>
  );
}

export function ReportView({ read, audit }: AuditViewProps): ReactElement {
  return (
    <ItemList
      read={read}
      audit={audit}
      header={
        <>
          <Summary audit={audit} />
          <LinkedIssues issues={audit.issues} />
          <GroupLabel text={countOf(audit.items.length, 'item')} />
        </>
      }
      renderItem={(item) => <ReportItem item={item} />}
    />
  );
}
