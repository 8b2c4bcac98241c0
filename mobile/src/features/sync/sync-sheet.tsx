import { countOf } from '@branchline/domain/core/text';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { GroupLabel } from '@/components/ui/group-label';
import { Panel } from '@/components/ui/panel';
import { NothingYet } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/src/lib/api/connectivity';
import { checkServer } from '@/src/lib/api/reachability';
import type { QueuedPhoto, QueuedWrite } from '@/src/lib/queue/queued-write';
import { currentQueue } from '@/src/lib/queue/use-queue';
import { RefusedCard, WaitingRow } from './components/write-card';
import { useUnsent, type Unsent } from './use-unsent';

const WAITING_SHOWN = 50;

function MissedPhotoCard({ photo }: { photo: QueuedPhoto }): ReactElement {
  return (
    <Panel>
      <Words variant="strong">{photo.missedBy}</Words>
      <Words tone="bad">{photo.reason}. Take the photo again.</Words>
      <Words tone="soft">Everything else that you entered was kept.</Words>
      <ActionButton label="Got it" variant="secondary" compact onPress={() => currentQueue().dismissPhoto(photo.key)} />
    </Panel>
  );
}

function Contents({ waiting, refused, uploading, missed }: Unsent): ReactElement {
  const [now, online] = [useNow(), useOnline()];
  const noteOn = ({ photoKeys, reason }: QueuedWrite): string | undefined => {
    if (uploading.some(({ key }) => photoKeys.includes(key))) return 'Waiting for its photos';
    return online ? reason : undefined;
  };
  if ([waiting, refused, uploading, missed].every((list) => list.length === 0)) {
    const message = online ? undefined : 'You can keep working. Changes are saved on this device and sent later.';
    return <NothingYet icon={CloudCheck} title="Everything is synced" message={message} />;
  }
  return (
    <>
      {refused.length + missed.length > 0 ? <GroupLabel text="Not saved" /> : null}
      {refused.map((write) => (
        <RefusedCard key={write.key} write={write} now={now} />
      ))}
      {missed.map((photo) => (
        <MissedPhotoCard key={photo.key} photo={photo} />
      ))}
      {waiting.length + uploading.length > 0 ? (
        <>
          <GroupLabel text="Waiting" />
          <Panel>
            {uploading.length > 0 ? <Words>{countOf(uploading.length, 'photo')} to upload</Words> : null}
            {waiting.slice(0, WAITING_SHOWN).map((write) => (
              <WaitingRow key={write.key} write={write} now={now} note={noteOn(write)} />
            ))}
            {waiting.length > WAITING_SHOWN ? (
              <Words tone="soft">and {waiting.length - WAITING_SHOWN} more</Words>
            ) : null}
          </Panel>
          <Words variant="caption" tone="soft" centred>
            These are safe on this device, and are sent in order as soon as the server answers.
          </Words>
        </>
      ) : null}
    </>
  );
}

const tryNow = (): Promise<void> => checkServer().then(currentQueue().wake);

/** What is waiting and what was refused, with the reason. */
export function SyncSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  const unsent = useUnsent();
  const isWaiting = unsent.waiting.length + unsent.uploading.length > 0;
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Sync"
      footer={isWaiting ? <ActionButton label="Try now" variant="secondary" onPress={tryNow} /> : undefined}
    >
      <Contents {...unsent} />
    </Sheet>
  );
}
