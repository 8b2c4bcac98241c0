import { hasRole, HQ } from '@branchline/domain/accounts/roles';
import type { BranchOverview } from '@branchline/domain/status/records';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Loaded } from '@/components/ui/read-states';
import { useNow } from '@/hooks/use-now';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { setArchived } from '@/src/features/branches/branch-actions';
import { useBranches } from '@/src/features/branches/use-branches';
import { useActor } from '@/src/lib/session';
import { AboutPanel } from './components/about-panel';
import { BranchBarActions } from './components/branch-bar-actions';
import { BranchShortcuts } from './components/branch-shortcuts';
import { AuditPanel, IssuesPanel, PlanPanel, VisitorsPanel } from './components/evidence-panels';
import { FiguresAge } from './components/figures-age';
import { StatusPanel } from './components/status-panel';
import { TeamPanel } from './components/team-panel';
import { TimelinePanel } from './components/timeline';
import { useOverview } from './use-overview';

function BranchPanels({ overview }: { overview: BranchOverview }): ReactElement {
  const now = useNow();
  const wide = useWideScreen();
  const isHq = hasRole(useActor(), HQ);
  const { branch } = overview;
  const halves = (
    <>
      <Column gap="md" grow={wide}>
        {branch.archived ? (
          <Notice tone="caution" message="This branch is archived.">
            {isHq ? (
              <ActionButton
                compact
                variant="secondary"
                label="Restore branch"
                onPress={() => setArchived(branch, false)}
              />
            ) : null}
          </Notice>
        ) : (
          <>
            <StatusPanel overview={overview} now={now} />
            <BranchShortcuts overview={overview} />
          </>
        )}
        <PlanPanel overview={overview} />
        <IssuesPanel overview={overview} now={now} />
        <TeamPanel overview={overview} now={now} />
      </Column>
      <Column gap="md" grow={wide}>
        <VisitorsPanel overview={overview} />
        <AuditPanel overview={overview} />
        <AboutPanel overview={overview} />
        <TimelinePanel id={branch.id} timeZone={branch.timeZone} now={now} />
      </Column>
    </>
  );
  return wide ? (
    <Row top gap="md">
      {halves}
    </Row>
  ) : (
    halves
  );
}

/** One branch as it is now. It is also Home for the manager of a single branch. */
export function BranchScreen({ id, isHome = false }: { id: string; isHome?: boolean }): ReactElement {
  const read = useOverview(id);
  const { nameOf } = useBranches();
  const branch = read.data?.branch;
  return (
    <Page
      wide
      title={branch?.name ?? nameOf(id)}
      actions={branch && !branch.archived ? <BranchBarActions branch={branch} isHome={isHome} /> : null}
    >
      <FiguresAge updatedAt={read.updatedAt} />
      <Loaded read={read}>{(overview) => <BranchPanels overview={overview} />}</Loaded>
    </Page>
  );
}
