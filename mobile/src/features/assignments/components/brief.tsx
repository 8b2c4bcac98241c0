import type { CountedAssignment } from '@branchline/domain/assignments/records';
import { describeDue, isWaiting } from '@branchline/domain/assignments/rules';
import { formatMoment } from '@branchline/domain/core/format';
import { localDate, type Instant } from '@branchline/domain/core/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/layout/sheet';
import { ActionButton } from '@/components/ui/action-button';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Words } from '@/components/ui/words';
import { PhotoStrip } from '@/src/features/media/photo-strip';
import { useColleagues } from '@/src/features/people/use-colleagues';
import { DEVICE_ZONE } from '@/src/lib/device-zone';
import { space } from '@/src/lib/theme';
import { isUnsynced, standingOf } from '../stage-looks';

interface BriefProps {
  assignment: CountedAssignment;
  now: Instant;
}

function noticeFor({ assignment, now }: BriefProps): string | undefined {
  if (assignment.cancelledAt) return undefined;
  if (isUnsynced(assignment)) return 'Saved on this device. It goes to the branches as soon as you are online.';
  if (assignment.paused) return 'No new tasks go out until the repeat is resumed.';
  if (!isWaiting(assignment) || !assignment.sendAt) return undefined;
  return `Goes to the branches: ${formatMoment(assignment.sendAt, DEVICE_ZONE, now)}, on your clock.`;
}

/** What was asked, of whom and by when. The full instructions are a tap away, so that progress comes first. */
export function Brief({ assignment, now }: BriefProps): ReactElement {
  const { title, description, steps, referenceKeys, assigneeId, toManager } = assignment;
  const [open, setOpen] = useState(false);
  const { nameOf } = useColleagues();
  const notice = noticeFor({ assignment, now });
  const addressee = assigneeId ? nameOf(assigneeId) : toManager ? 'the manager' : 'anyone at the branch';
  const terms = [
    `From ${nameOf(assignment.createdBy)} to ${addressee}`,
    assignment.priority !== 'normal' && `${assignment.priority === 'high' ? 'High' : 'Low'} priority`,
    assignment.proofRequired && 'Photo proof needed',
    assignment.approvalRequired && 'Needs approval',
  ];
  return (
    <Column gap="xs" style={styles.brief}>
      <Words variant="title">{title}</Words>
      <Row spread>
        <Row grow>
          <Pill {...standingOf(assignment)} dot />
          <Words tone="soft">{describeDue(assignment, localDate(now, assignment.timeZone))}</Words>
        </Row>
        <ActionButton label="Details" variant="link" compact onPress={() => setOpen(true)} />
      </Row>
      {notice ? <Notice tone="neutral" message={notice} /> : null}
      <Sheet open={open} onClose={() => setOpen(false)} title="What was asked">
        <Words variant="caption" tone="soft">
          {terms.filter(Boolean).join(' · ')}
        </Words>
        <Words>{description || title}</Words>
        {steps.length > 0 ? <Words>{steps.map((step, index) => `${index + 1}. ${step}`).join('\n')}</Words> : null}
        {referenceKeys.length > 0 ? <PhotoStrip keys={referenceKeys} /> : null}
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({ brief: { paddingHorizontal: space.xs } });
