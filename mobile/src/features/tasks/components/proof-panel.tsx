import type { StoredTask } from '@branchline/domain/tasks/records';
import { lacksProof } from '@branchline/domain/tasks/state';
import type { ReactElement } from 'react';
import { Panel } from '@/components/ui/panel';
import { Pill } from '@/components/ui/pill';
import { PhotoField } from '@/src/features/media/photo-field';
import { PhotoStrip } from '@/src/features/media/photo-strip';
import { flashError, flashMessage } from '@/src/lib/feedback';
import { useActor } from '@/src/lib/session';
import { setProof } from '../task-writes';

/** Whoever finished a task can go on adding photos until it is reviewed, since the first photo may be what finished it. */
export function ProofPanel({ task }: { task: StoredTask }): ReactElement | null {
  const me = useActor().id;
  const reviewed = task.approval === 'approved' || task.redoId !== null;
  const mayAdd = !task.doneAt || (task.doneBy === me && task.proofRequired && !reviewed);
  if (!mayAdd && task.proofKeys.length === 0) return null;
  function change(keys: string[]): void {
    if (task.doneAt && keys.length < task.proofKeys.length) flashMessage('Proof stays on a finished task.', 'caution');
    else setProof(task, keys).catch(flashError);
  }
  const label = task.proofRequired ? 'Photos of the finished work' : 'Photos, if they help';
  return (
    <Panel title="Proof" aside={lacksProof(task) ? <Pill label="Needed to finish" tone="caution" /> : null}>
      {mayAdd ? (
        <PhotoField label={label} value={task.proofKeys} onChange={change} purpose={`proof/${task.id}`} />
      ) : (
        <PhotoStrip keys={task.proofKeys} />
      )}
    </Panel>
  );
}
