import type { Role } from '../accounts/roles';
import type { Instant } from '../core/time';

export const MODULE_KINDS = ['theory', 'video'] as const;

export interface QuizQuestion {
  q: string;
  options: string[];
  answer: number;
}

export interface TrainingModule {
  id: string;
  orgId: string;
  title: string;
  kind: (typeof MODULE_KINDS)[number];
  videoKey: string | null;
  body: string | null;
  quiz: QuizQuestion[];
  passMark: number;
  archived: boolean;
  createdAt: Instant;
}

/** A module as the API gives it: only HQ receives the answers. */
export interface ShownModule extends Omit<TrainingModule, 'quiz'> {
  quiz: (Omit<QuizQuestion, 'answer'> & { answer?: number })[];
}

export interface Curriculum {
  id: string;
  orgId: string;
  role: Role;
  moduleIds: string[];
  createdAt: Instant;
}

export interface Progress {
  userId: string;
  moduleId: string;
  state: 'not_started' | 'in_progress' | 'passed';
  bestScore: number;
  updatedAt: Instant;
}

/** The learner's progress after a quiz, with the result of this one attempt. */
export interface Attempt extends Progress {
  score: number;
  correct: number;
  passed: boolean;
}

/** How far someone is through the curriculum of their role. */
export interface Learner {
  id: string;
  name: string;
  role: Role;
  passed: number;
  total: number;
}

export interface CourseEntry
  extends Pick<TrainingModule, 'id' | 'title' | 'kind' | 'passMark'>, Pick<Progress, 'state' | 'bestScore'> {}

export interface Course extends Learner {
  modules: CourseEntry[];
}
