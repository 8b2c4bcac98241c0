import { branchApi } from '@branchline/domain/branches/api';
import { foldText, searchFor } from '@branchline/domain/core/text';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { usePagedRead } from '@/src/lib/api/use-read';

const addBranch = (): void => router.push('/branches/new');

export function BranchListScreen(): ReactElement {
  const read = usePagedRead(branchApi.list);
  const [query, setQuery] = useState('');
  return (
    <ListPage
      title="Branches"
      actions={<GlyphButton icon={Plus} label="Add branch" variant="primary" onPress={addBranch} />}
      search={{ label: 'Search branches', value: query, onChange: setQuery }}
      read={read}
      items={read.data?.items.filter((branch) => searchFor(query)(foldText(branch.name))) ?? []}
      keyOf={(branch) => branch.id}
      empty={{ icon: Store, title: 'Add your first branch', action: { label: 'Add a branch', onPress: addBranch } }}
      renderItem={(branch) => (
        <Panel title={branch.name} aside={<Pill label={branch.status} tone="good" dot />}>
          <Words tone="soft">{branch.addressText}</Words>
        </Panel>
      )}
    />
  );
}
