import { assignmentApi } from '@branchline/domain/assignments/api';
import type { Readiness } from '@branchline/domain/assignments/readiness';
import { firstRun } from '@branchline/domain/assignments/rules';
import type { BodyOf } from '@branchline/domain/core/endpoint';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { callApi } from '@/src/lib/api/http';
import { formSchema, toRequest, type AssignmentForm } from './assignment-form';

type Question = BodyOf<typeof assignmentApi.check>;
const timesSchema = formSchema.pick(['due', 'later']);
const TYPING_PAUSE_MS = 250;

export interface ReadinessCheck {
  /** The last answer, which stays in view while the next is on its way. */
  readiness?: Readiness;
  error?: Error;
  /** What the answer is about, or undefined when the form has moved on from it. */
  question?: Question;
}

/** Asks the server what stands in the way whenever the branches, the assignee or the times change. */
export function useReadiness({ control }: AssignmentForm): ReadinessCheck {
  const [target, assigneeId, toManager, due, moves, later, repeat] = useWatch({
    control,
    name: ['target', 'assigneeId', 'toManager', 'due', 'moves', 'later', 'repeat'],
  });
  let asked = '';
  if (timesSchema.isValidSync({ due, later })) {
    const date = (repeat && firstRun(repeat, due.date)) ?? due.date;
    asked = JSON.stringify(toRequest({ target, assigneeId, toManager, moves, later, due: { ...due, date } }));
  }
  const [answer, setAnswer] = useState<ReadinessCheck & { asked?: string }>({});

  useEffect(() => {
    if (!asked) return;
    const stopper = new AbortController();
    const question = JSON.parse(asked) as Question;
    const keep = (outcome: ReadinessCheck): unknown => stopper.signal.aborted || setAnswer({ ...outcome, asked });
    const timer = setTimeout(() => {
      callApi(assignmentApi.check, { body: question }, { signal: stopper.signal }).then(
        (readiness) => keep({ readiness, question }),
        (error: Error) => keep({ error }),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      stopper.abort();
    };
  }, [asked]);

  if (!asked) return {};
  return answer.asked === asked ? answer : { readiness: answer.readiness };
}
