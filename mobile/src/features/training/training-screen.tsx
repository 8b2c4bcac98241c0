import type { Role } from '@branchline/domain/accounts/roles';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Segments } from '@/components/ui/segments';
import { useActor } from '@/src/lib/session';
import { CurriculaView } from './components/curricula-view';
import { LearnersView } from './components/learners-view';
import { ModulesView } from './components/modules-view';
import { OwnCourseView } from './components/own-course-view';

const VIEWS = {
  Modules: ModulesView,
  Curricula: CurriculaView,
  Learners: LearnersView,
  Mine: OwnCourseView,
} satisfies Record<string, (props: { switcher: ReactNode }) => ReactElement>;
type ViewName = keyof typeof VIEWS;

const VIEWS_OF: Record<Role, [ViewName, ...ViewName[]]> = {
  hq_admin: ['Modules', 'Curricula', 'Learners', 'Mine'],
  manager: ['Mine', 'Learners'],
  auditor: ['Mine'],
  staff: ['Mine'],
};

export function TrainingScreen(): ReactElement {
  const names = VIEWS_OF[useActor().role];
  const [chosen, choose] = useState(names[0]);
  const name = names.includes(chosen) ? chosen : names[0];
  const View = VIEWS[name];
  const options = names.map((value) => ({ value, label: value }));
  return <View switcher={names.length > 1 && <Segments options={options} value={name} onChange={choose} />} />;
}
