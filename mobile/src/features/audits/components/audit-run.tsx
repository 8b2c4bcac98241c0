import { auditApi } from '@branchline/domain/audits/api';
import { gapIn, submitBlock } from '@branchline/domain/audits/draft';
import type { AuditItemResult } from '@branchline/domain/audits/records';
import type { FlashListRef } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { askFirst } from '@/components/layout/ask-first';
import { MoreMenu } from '@/components/layout/more-menu';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { Meter } from '@/components/ui/meter';
import { Words } from '@/components/ui/words';
import { leaveScreen } from '@/src/lib/navigation';
import { queueWrite } from '@/src/lib/queue/writes';
import { useAuditPhotos } from '../use-audit-photos';
import { ItemList, type AuditViewProps } from './item-list';
import { NoteSheet } from './note-sheet';
import { RunItem } from './run-item';

export function AuditRun({ read, audit }: AuditViewProps): ReactElement {
  const { id, items, templateName } = audit;
  const list = useRef<FlashListRef<AuditItemResult>>(null);
  const [triedSubmit, setTriedSubmit] = useState(false);
  const [noting, setNoting] = useState<AuditItemResult>();
  const { deniedAt, take, move } = useAuditPhotos(audit);
  const block = submitBlock(items);
  const done = items.filter((item) => !gapIn(item)).length;

  async function submit(): Promise<void> {
    setTriedSubmit(block !== null);
    if (block) await list.current?.scrollToIndex({ index: items.findIndex(gapIn) });
    else await queueWrite(auditApi.submit, { params: { id } }, { label: `Submit audit: ${templateName}` });
  }
  async function discard(): Promise<void> {
    const message = 'Its marks, notes and photos will be lost.';
    if (!(await askFirst({ title: 'Discard this draft?', message, confirmLabel: 'Discard draft' }))) return;
    await queueWrite(auditApi.discard, { params: { id } }, { label: `Discard audit: ${templateName}` });
    leaveScreen('/audits');
  }

  return (
    <>
      <ItemList
        read={read}
        audit={audit}
        listRef={list}
        actions={
          <MoreMenu title="Audit" actions={[{ label: 'Discard draft', icon: Trash, danger: true, onPress: discard }]} />
        }
        renderItem={(item) => (
          <RunItem
            item={item}
            showGap={triedSubmit}
            cameraDenied={deniedAt === item.itemId}
            onNote={setNoting}
            onTakePhoto={take}
            onMovePhoto={move}
          />
        )}
        footer={
          <>
            {triedSubmit && block ? (
              <Words variant="captionStrong" tone="bad" role="alert">
                {block}
              </Words>
            ) : null}
            <Row gap="lg">
              <Column gap="xs" grow>
                <Words variant="captionStrong" tone="soft">
                  {done} of {items.length} done
                </Words>
                <Meter percent={(100 * done) / items.length} label="Audit progress" />
              </Column>
              <ActionButton label="Submit audit" onPress={submit} />
            </Row>
          </>
        }
      />
      {noting ? <NoteSheet item={noting} onClose={() => setNoting(undefined)} /> : null}
    </>
  );
}
