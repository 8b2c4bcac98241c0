import { hasRole, LEADS, MANAGERS } from '@branchline/domain/accounts/roles';
import { formatMoment } from '@branchline/domain/core/format';
import { issueApi } from '@branchline/domain/issues/api';
import type { Issue, IssueState } from '@branchline/domain/issues/records';
import { mayEditIssue } from '@branchline/domain/issues/rules';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { NotLoaded } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useBranches } from '@/src/features/branches/use-branches';
import { PhotoStrip } from '@/src/features/media/photo-strip';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { queueWrite } from '@/src/lib/queue/writes';
import { useActor } from '@/src/lib/session';
import { ISSUE_BADGES, severityBadge } from './issue-looks';
import { useIssue } from './use-issues';

const MOVES = {
  open: { verb: 'Put back', icon: Flag },
  in_progress: { verb: 'Started', icon: Wrench },
  resolved: { verb: 'Resolved', icon: CircleCheck },
} as const;

const moveTo = ({ id, title }: Issue, to: IssueState): Promise<void> =>
  queueWrite(issueApi.move, { params: { id }, body: { to } }, { label: `${MOVES[to].verb}: ${title}` });

async function resolve(issue: Issue): Promise<void> {
  const question = {
    title: 'Is it fixed?',
    message: 'A resolved issue cannot be reopened.',
    confirmLabel: 'Resolve issue',
  };
  if (await askFirst({ ...question, danger: false })) await moveTo(issue, 'resolved');
}

function MoveButtons({ issue }: { issue: Issue }): ReactElement {
  return (
    <Row>
      {issue.state === 'open' ? (
        <ActionButton
          label="Start work"
          icon={Wrench}
          variant="secondary"
          grow
          onPress={() => moveTo(issue, 'in_progress')}
        />
      ) : null}
      <ActionButton label="Resolve" icon={Check} grow onPress={() => resolve(issue)} />
    </Row>
  );
}

function IssuePage({ issue }: { issue: Issue }): ReactElement {
  const actor = useActor();
  const now = useNow();
  const branches = useBranches();
  const { nameOf } = useColleagues();
  const when = (at: string): string => formatMoment(at, branches.zoneOf(issue.branchId), now);
  const edit = <GlyphButton icon={Pencil} label="Edit issue" onPress={() => router.push(`/issues/${issue.id}/edit`)} />;
  return (
    <Page
      title="Issue"
      label={branches.nameOf(issue.branchId)}
      actions={!issue.resolvedAt && mayEditIssue(actor, issue) ? edit : null}
      footer={!issue.resolvedAt && hasRole(actor, MANAGERS) ? <MoveButtons issue={issue} /> : null}
    >
      <Panel>
        <Row wrap>
          <Pill {...ISSUE_BADGES[issue.state]} dot />
          <Pill {...severityBadge(issue.severity)} />
          <Pill label={issue.category} />
        </Row>
        <Words variant="title" role="heading" aria-level={2}>
          {issue.title}
        </Words>
        {issue.description ? <Words selectable>{issue.description}</Words> : null}
        {issue.photoKeys.length > 0 ? <PhotoStrip keys={issue.photoKeys} /> : null}
        {issue.sourceAuditId && hasRole(actor, LEADS) ? (
          <LineItem
            icon={ClipboardCheck}
            title="Found in an audit"
            onPress={() => router.push(`/audits/${issue.sourceAuditId}`)}
          />
        ) : null}
      </Panel>
      <Panel title="History">
        <LineItem icon={Flag} title={`Logged by ${nameOf(issue.createdBy)}`} detail={when(issue.createdAt)} />
        {issue.moves.map(({ to, by, at }, index) => (
          <LineItem key={index} icon={MOVES[to].icon} title={`${MOVES[to].verb} by ${nameOf(by)}`} detail={when(at)} />
        ))}
      </Panel>
    </Page>
  );
}

export function IssueScreen(): ReactElement {
  const read = useIssue(useLocalSearchParams<{ id: string }>().id);
  if (read.data) return <IssuePage issue={read.data} />;
  return (
    <Page title="Issue">
      <NotLoaded read={read} />
    </Page>
  );
}
