import { Refusal } from '@branchline/domain/core/refusal';
import { countOf } from '@branchline/domain/core/text';
import { daysBetween, type CalendarDate } from '@branchline/domain/core/time';
import { leaveApi } from '@branchline/domain/workforce/api';
import { COVERS_SHIFTS, formatLeave, mayWithdrawLeave } from '@branchline/domain/workforce/leave';
import type { LeaveRequest } from '@branchline/domain/workforce/records';
import type { ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { flashMessage } from '@/src/lib/feedback';
import { saveWrite } from '@/src/lib/queue/writes';
import { useActor } from '@/src/lib/session';

const STATES = {
  pending: { label: 'Pending', tone: 'caution' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
} as const;

export function LeaveCard({ request, today }: { request: LeaveRequest; today: CalendarDate }): ReactElement {
  const { nameOf } = useColleagues();
  const own = useActor().id === request.userId;
  const params = { id: request.id };
  const [name, days] = [nameOf(request.userId), formatLeave(request)];

  async function decide(state: 'approved' | 'rejected', removeShifts?: boolean): Promise<void> {
    const outcome = await saveWrite(
      leaveApi.decide,
      { params, body: { state, removeShifts } },
      { label: `Leave ${state}: ${name}, ${days}` },
    );
    if (outcome.state === 'saved') flashMessage(`Leave ${state} for ${name}`);
  }
  async function approve(): Promise<void> {
    try {
      await decide('approved');
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== COVERS_SHIFTS) throw error;
      const question = {
        title: `${name} has shifts then`,
        message: error.message,
        confirmLabel: 'Approve and remove shifts',
      };
      if (await askFirst(question)) await decide('approved', true);
    }
  }
  async function reject(): Promise<void> {
    const question = {
      title: 'Reject this leave?',
      message: `${name} asked for ${days}, and will be told.`,
      confirmLabel: 'Reject leave',
    };
    if (await askFirst(question)) await decide('rejected');
  }
  async function withdraw(): Promise<void> {
    const question = {
      title: 'Withdraw this leave?',
      message: `You can be given shifts on ${days}.`,
      confirmLabel: 'Withdraw leave',
    };
    if (await askFirst(question)) await saveWrite(leaveApi.withdraw, { params }, { label: `Withdraw leave: ${days}` });
  }

  const facts = [
    !own && days,
    countOf(daysBetween(request.from, request.to) + 1, 'day'),
    request.decidedBy && `decided by ${nameOf(request.decidedBy)}`,
  ];
  return (
    <Panel title={own ? days : name} aside={<Pill {...STATES[request.state]} dot />}>
      <Words tone="soft">{facts.filter(Boolean).join(' · ')}</Words>
      {request.reason ? <Words>{request.reason}</Words> : null}
      {own && mayWithdrawLeave(request, today) ? (
        <ActionButton label="Withdraw" variant="secondary" compact onPress={withdraw} />
      ) : null}
      {!own && request.state === 'pending' ? (
        <Row>
          <ActionButton label="Reject" variant="secondary" compact grow onPress={reject} />
          <ActionButton label="Approve" compact grow onPress={approve} />
        </Row>
      ) : null}
    </Panel>
  );
}
