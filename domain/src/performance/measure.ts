import { object, type InferType } from 'yup';
import { oneOf, shortText, wholeNumber } from '../core/fields';
import { WEEKDAY_NAMES } from '../core/format';

export const PARTS = ['tasksOnTime', 'auditScore', 'issuesOnTime', 'punctuality'] as const;
export type Part = (typeof PARTS)[number];

/** The score and its parts: what a ranking can be ordered by. */
export const METRICS = ['score', ...PARTS] as const;
export type Metric = (typeof METRICS)[number];

/** One task, audit item or issue category, named by a measure's `subject`. */
export const SUBJECT_KINDS = ['task', 'auditItem', 'issueCategory'] as const;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];

export const METRIC_NAMES: Record<Metric, string> = {
  score: 'Score',
  tasksOnTime: 'Tasks on time',
  auditScore: 'Audits',
  issuesOnTime: 'Issues fixed in time',
  punctuality: 'Punctuality',
};

export const isSubjectKind = (kind: string): kind is SubjectKind => SUBJECT_KINDS.some((each) => each === kind);

export const subjectFields = {
  subject: shortText().when('kind', ([kind], schema) =>
    isSubjectKind(kind as string) ? schema.required('Name the task, item or category') : schema,
  ),
  /** Narrows a task to one weekday. Monday is 1. */
  weekday: wholeNumber(1, 7),
};

/** In a request, use it as `measureSchema.nullable().optional()`. */
export const measureSchema = object({
  kind: oneOf([...METRICS, ...SUBJECT_KINDS]).required('Choose what to measure'),
  ...subjectFields,
}).default(undefined);

/** The figure that an assignment sets out to move. */
export type Measure = NonNullable<InferType<typeof measureSchema>>;

/** "Punctuality", or "“Clean the grinder” on time on Fridays". */
export function measureName({ kind, subject, weekday }: Measure): string {
  if (kind === 'task') return `“${subject}” on time${weekday ? ` on ${WEEKDAY_NAMES[weekday - 1]}s` : ''}`;
  if (kind === 'auditItem') return `“${subject}” passed in audits`;
  return kind === 'issueCategory' ? `“${subject}” issues a week` : METRIC_NAMES[kind];
}
