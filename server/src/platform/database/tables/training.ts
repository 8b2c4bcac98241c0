import type { Curriculum, Progress, TrainingModule } from '@branchline/domain/training/records';
import type { Editable, TableOf } from '../table';

declare module '../table' {
  interface Tables {
    trainingModules: TableOf<TrainingModule, 'archived', 'quiz'> & Editable;
    curricula: TableOf<Curriculum> & Editable;
    trainingProgress: TableOf<Progress, 'bestScore'>;
  }
}
