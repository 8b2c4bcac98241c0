import type { TrackedTask } from '@branchline/domain/assignments/records';
import { STAGE_NAMES } from '@branchline/domain/assignments/stages';
import { countOf } from '@branchline/domain/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/layout/sheet';
import { Column } from '@/components/ui/flex';
import { Pill } from '@/components/ui/pill';
import { Tappable } from '@/components/ui/tappable';
import { TickRow } from '@/components/ui/tick-row';
import { Words } from '@/components/ui/words';
import { useBranches } from '@/src/features/branches/use-branches';
import { Photo } from '@/src/features/media/photo';
import { color, corner, size, space } from '@/src/lib/theme';
import { STAGE_TINTS } from '../stage-looks';
import { ReviewButtons } from './review-actions';
import { useTaskSummary } from './tracked-rows';

interface ProofTileProps {
  task: TrackedTask;
  onOpen: () => void;
  /** Given when the reader may approve this work. */
  selection?: { value: boolean; onChange: () => void };
}

/** A branch's first proof photo on the wall. */
export function ProofTile({ task, onOpen, selection }: ProofTileProps): ReactElement {
  const name = useBranches().nameOf(task.branchId);
  const [first = '', ...others] = task.proofKeys;
  return (
    <View style={styles.tile}>
      <Tappable aria-label={`Proof from ${name}`} onPress={onOpen}>
        <Photo mediaKey={first} size="thumb" style={styles.thumb} />
        {others.length > 0 ? (
          <View style={styles.badge}>
            <Pill label={countOf(task.proofKeys.length, 'photo')} />
          </View>
        ) : null}
      </Tappable>
      <Column gap="none" style={styles.caption}>
        {selection ? (
          <TickRow label={name} detail="To approve" {...selection} />
        ) : (
          <>
            <Words numberOfLines={1}>{name}</Words>
            <Words variant="caption" tone={STAGE_TINTS[task.stage]}>
              {STAGE_NAMES[task.stage]}
            </Words>
          </>
        )}
      </Column>
    </View>
  );
}

interface ProofSheetProps {
  task: TrackedTask;
  mayReview: boolean;
  onClose: () => void;
}

/** All of a branch's photos at full width, with the verdict under them. */
export function ProofSheet({ task, mayReview, onClose }: ProofSheetProps): ReactElement {
  const review =
    mayReview && task.doneAt ? (
      <ReviewButtons task={task} awaitsApproval={task.stage === 'awaitingApproval'} onReviewed={onClose} />
    ) : null;
  return (
    <Sheet open onClose={onClose} title={useBranches().nameOf(task.branchId)} footer={review}>
      <Words tone="soft">{useTaskSummary(task)}</Words>
      {task.proofKeys.map((key) => (
        <Photo key={key} mediaKey={key} size="full" style={styles.full} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
  },
  thumb: { width: '100%', aspectRatio: 4 / 3 },
  full: { width: '100%', aspectRatio: 1, borderRadius: corner.input },
  badge: { position: 'absolute', top: space.sm, right: space.sm },
  caption: { minHeight: size.tap + space.sm, justifyContent: 'center', paddingHorizontal: space.md },
});
