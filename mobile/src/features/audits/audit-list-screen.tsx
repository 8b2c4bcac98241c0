import { AUDITORS, hasRole, HQ } from '@branchline/domain/accounts/roles';
import { auditApi } from '@branchline/domain/audits/api';
import { formatDay } from '@branchline/domain/core/format';
import { localDate } from '@branchline/domain/core/time';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { Column } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { GroupLabel } from '@/components/ui/group-label';
import { useNow } from '@/hooks/use-now';
import { BranchPicker } from '@/src/features/branches/branch-picker';
import { useBranches } from '@/src/features/branches/use-branches';
import { useAuditableChecklists } from '@/src/features/checklists/use-checklists';
import { prefetchRead } from '@/src/lib/api/use-read';
import { useActor } from '@/src/lib/session';
import { AuditCard } from './components/audit-card';
import { useAudits } from './use-audits';

const showBranch = (branchId?: string): void => router.setParams({ branchId });

export function AuditListScreen({ branchId }: { branchId?: string }): ReactElement {
  const actor = useActor();
  const now = useNow();
  const { branches, zoneOf } = useBranches();
  const history = useAudits('submitted', branchId);
  const drafts = useAudits('draft', branchId).data?.items;
  const mayAudit = hasRole(actor, AUDITORS);
  const items = [...(drafts ?? []), ...(history.data?.items ?? [])];

  // Loading the checklists and the user's drafts here has them ready before the signal goes.
  useAuditableChecklists();
  useEffect(() => {
    for (const { id, auditorId } of drafts ?? []) {
      if (auditorId === actor.id) void prefetchRead(auditApi.read, { params: { id } });
    }
  }, [drafts, actor.id]);

  const start = (): void => router.push({ pathname: '/audits/new', params: branchId ? { branchId } : {} });
  const today = localDate(now, zoneOf(branchId ?? branches[0]?.id));
  function groupAt(index: number): string | undefined {
    const audit = items[index];
    return audit && (audit.state === 'draft' ? 'Drafts' : formatDay(audit.date, today));
  }

  return (
    <ListPage
      title="Audits"
      actions={
        <>
          {hasRole(actor, HQ) ? (
            <GlyphButton icon={ClipboardList} label="Checklists" onPress={() => router.push('/checklists')} />
          ) : null}
          {mayAudit ? <GlyphButton icon={Plus} label="New audit" variant="primary" onPress={start} /> : null}
        </>
      }
      header={
        branches.length > 1 && (
          <BranchPicker value={branchId} onChange={showBranch} none={{ label: 'All branches', onPick: showBranch }} />
        )
      }
      read={history}
      items={items}
      keyOf={(audit) => `${audit.state}/${audit.id}`}
      empty={{
        icon: ClipboardCheck,
        title: 'No audits yet',
        message: 'Submitted audits appear here with their scores.',
        action: mayAudit && { label: 'Start an audit', onPress: start },
      }}
      renderItem={(audit, index) => (
        <Column>
          {groupAt(index) === groupAt(index - 1) ? null : <GroupLabel text={groupAt(index) ?? ''} />}
          <AuditCard audit={audit} />
        </Column>
      )}
    />
  );
}
