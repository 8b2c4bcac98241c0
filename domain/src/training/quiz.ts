import type { Actor } from '../accounts/roles';
import { invalidField } from '../core/refusal';
import { countOf } from '../core/text';
import type { Attempt, Learner, ShownModule, TrainingModule } from './records';

export type Marking = Pick<Attempt, 'score' | 'correct' | 'passed'>;

/** The score is rounded down, so that a failed attempt never reads as the pass mark. */
export function markQuiz({ quiz, passMark }: Pick<TrainingModule, 'quiz' | 'passMark'>, answers: number[]): Marking {
  const fits = answers.length === quiz.length && answers.every((answer, at) => quiz[at]?.options[answer] !== undefined);
  if (!fits) throw invalidField('answers', `Choose one option for each of the ${countOf(quiz.length, 'question')}`);
  const correct = quiz.filter((question, at) => question.answer === answers[at]).length;
  const exact = (100 * correct) / quiz.length;
  return { correct, score: Math.floor(exact), passed: exact >= passMark };
}

/** Only those who write modules see their answers. */
export const moduleShownTo = (actor: Pick<Actor, 'role'>, module: TrainingModule): ShownModule =>
  actor.role === 'hq_admin' ? module : { ...module, quiz: module.quiz.map(({ q, options }) => ({ q, options })) };

export const coursePercent = ({ passed, total }: Pick<Learner, 'passed' | 'total'>): number =>
  total === 0 ? 0 : (100 * passed) / total;
