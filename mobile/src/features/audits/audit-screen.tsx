import { mayWorkOn } from '@branchline/domain/audits/draft';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { NotLoaded } from '@/components/ui/read-states';
import { useActor } from '@/src/lib/session';
import { AuditRun } from './components/audit-run';
import { ReportView } from './components/report-view';
import { useAudit } from './use-audits';

/** A draft to work on for its auditor; a read-only report once it is submitted, and for everyone else. */
export function AuditScreen({ id }: { id: string }): ReactElement {
  const actor = useActor();
  const read = useAudit(id);
  const audit = read.data;
  if (!audit) {
    return (
      <Page title="Audit">
        <NotLoaded read={read} />
      </Page>
    );
  }
  const View = audit.state === 'draft' && mayWorkOn(actor, audit) ? AuditRun : ReportView;
  return <View read={read} audit={audit} />;
}
