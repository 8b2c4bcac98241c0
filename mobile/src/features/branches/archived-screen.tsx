import { compareNames } from '@branchline/domain/core/text';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { setArchived } from './branch-actions';
import { useBranches } from './use-branches';

export function ArchivedScreen(): ReactElement {
  const { byId, read } = useBranches();
  const archived = [...byId.values()].filter((branch) => branch.archived).sort((a, b) => compareNames(a.name, b.name));
  return (
    <ListPage
      title="Archived branches"
      read={read}
      items={archived}
      keyOf={(branch) => branch.id}
      empty={{ icon: Archive, title: 'Nothing is archived', message: 'Archive a branch from the menu on its page.' }}
      renderItem={(branch) => (
        <Panel>
          <Row>
            <Column grow>
              <LineItem
                title={branch.name}
                detail={[branch.region, branch.code].filter(Boolean).join(' · ')}
                onPress={() => router.push(`/branches/${branch.id}`)}
              />
            </Column>
            <ActionButton
              compact
              variant="soft"
              label="Restore"
              aria-label={`Restore ${branch.name}`}
              onPress={() => setArchived(branch, false)}
            />
          </Row>
        </Panel>
      )}
    />
  );
}
