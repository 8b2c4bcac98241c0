import { assignmentSchema, dueSchema, type AssignmentInput } from '@branchline/domain/assignments/api';
import type { Assignment } from '@branchline/domain/assignments/records';
import { isWaiting } from '@branchline/domain/assignments/rules';
import { instantAt, wallClock } from '@branchline/domain/core/time';
import { reach, type InferType, type StringSchema } from 'yup';
import type { KeptForm } from '@/components/form/use-draft-form';
import { DEVICE_ZONE } from '@/src/lib/device-zone';

/** The request's own rules, with the sending time as it is typed: on the sender's clock. */
export const formSchema = assignmentSchema.omit(['sendAt']).shape({
  description: (reach(assignmentSchema, 'description') as StringSchema).when('title', ([title], schema) =>
    title ? schema : schema.required('Say what needs doing'),
  ),
  later: dueSchema.default(undefined).nullable().optional(),
});
export type FormValues = InferType<typeof formSchema>;
export type AssignmentForm = KeptForm<FormValues>;

export const toRequest = ({ later, ...fields }: FormValues): AssignmentInput => ({
  ...fields,
  ...(later && { sendAt: instantAt(later.date, later.time, DEVICE_ZONE) }),
});

/** What a duplicate shares with its original: everything but the times. */
export function reusableFields(assignment: Assignment): Omit<AssignmentInput, 'due'> {
  const { title, description, steps, priority, referenceKeys, proofRequired, approvalRequired } = assignment;
  const { target, assigneeId, toManager, repeat, measure } = assignment;
  return {
    // A title that was taken from the description goes on following it.
    title: description.split('\n')[0]?.trim() === title ? '' : title,
    ...{ description, steps, priority, referenceKeys, proofRequired, approvalRequired },
    ...{ target, assigneeId, toManager, repeat, measure },
  };
}

export function toFormValues(assignment: Assignment): FormValues {
  const sendAt = isWaiting(assignment) && assignment.sendAt ? wallClock(assignment.sendAt, DEVICE_ZONE) : undefined;
  return {
    ...reusableFields(assignment),
    due: assignment.due,
    later: sendAt && { date: sendAt.date, time: sendAt.time },
  };
}
