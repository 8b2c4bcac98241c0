import { ROLE_NAMES, ROLES, type Role } from '@branchline/domain/accounts/roles';
import { countOf } from '@branchline/domain/core/text';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Page } from '@/components/layout/page';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { Loaded } from '@/components/ui/read-states';
import { useCurricula, useModules } from '../use-training';

export function CurriculaView({ switcher }: { switcher: ReactNode }): ReactElement {
  const read = useCurricula();
  const { modules } = useModules();
  function sizeOf(role: Role): string {
    const moduleIds = read.data?.items.find((curriculum) => curriculum.role === role)?.moduleIds ?? [];
    const count = modules.filter(({ id }) => moduleIds.includes(id)).length;
    return count > 0 ? countOf(count, 'module') : 'No curriculum yet. Choose its modules.';
  }
  return (
    <Page title="Training">
      {switcher}
      <Loaded read={read}>
        {() => (
          <Panel>
            {[...ROLES].reverse().map((role) => (
              <LineItem
                key={role}
                title={ROLE_NAMES[role]}
                detail={sizeOf(role)}
                onPress={() => router.push(`/training/curricula/${role}`)}
              />
            ))}
          </Panel>
        )}
      </Loaded>
    </Page>
  );
}
