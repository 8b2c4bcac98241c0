import { formatMoment } from '@branchline/domain/core/format';
import { feedKeyApi } from '@branchline/domain/traffic/api';
import type { FeedKey } from '@branchline/domain/traffic/records';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { ListPage } from '@/components/layout/list-page';
import { ActionButton } from '@/components/ui/action-button';
import { GlyphButton } from '@/components/ui/glyph-button';
import { LineItem } from '@/components/ui/line-item';
import { Panel } from '@/components/ui/panel';
import { useNow } from '@/hooks/use-now';
import { callApi } from '@/src/lib/api/http';
import { usePagedRead } from '@/src/lib/api/use-read';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import { NewKeySheet } from './components/new-key-sheet';

export function FeedKeysScreen(): ReactElement {
  const read = usePagedRead(feedKeyApi.list);
  const now = useNow();
  const [creating, setCreating] = useState(false);
  const create = { label: 'New key', onPress: () => setCreating(true) };

  async function revoke({ id, name }: FeedKey): Promise<void> {
    const message = 'Counters that use it are refused from now on. Their earlier counts stay.';
    if (!(await askFirst({ title: `Revoke ${name}?`, message, confirmLabel: 'Revoke key' }))) return;
    await callApi(feedKeyApi.revoke, { params: { id } });
    await read.refetch();
  }
  function close(): void {
    setCreating(false);
    void read.refetch();
  }

  return (
    <>
      <ListPage
        title="Counter keys"
        label="Traffic"
        actions={<GlyphButton icon={Plus} variant="primary" {...create} />}
        read={read}
        items={read.data?.items ?? []}
        keyOf={(key) => key.id}
        renderItem={(key) => (
          <Panel>
            <LineItem
              icon={KeyRound}
              title={key.name}
              detail={key.lastUsedAt ? `Last used: ${formatMoment(key.lastUsedAt, DEVICE_ZONE, now)}` : 'Not used yet'}
              trailing={
                <ActionButton
                  label="Revoke"
                  aria-label={`Revoke ${key.name}`}
                  variant="danger"
                  compact
                  onPress={() => revoke(key)}
                />
              }
            />
          </Panel>
        )}
        empty={{
          icon: KeyRound,
          title: 'No counter keys',
          message: 'A key lets a door counter send counts, and nothing else.',
          action: create,
        }}
      />
      {creating ? <NewKeySheet onClose={close} /> : null}
    </>
  );
}
