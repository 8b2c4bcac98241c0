import type { Role } from '../accounts/roles';
import type { Instant } from '../core/time';

export interface QuizQuestion {
  q: string;
  options: string[];
  answer: number;
}

export interface TrainingModule {
  id: string;
  orgId: string;
  title: string;
  kind: 'video' | 'theory';
  videoKey: string | null;
  body: string | null;
  quiz: QuizQuestion[];
  passMark: number;
  archived: boolean;
  createdAt: Instant;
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
