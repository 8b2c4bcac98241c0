import { ROLE_NAMES } from '@branchline/domain/accounts/roles';
import { learnerApi } from '@branchline/domain/training/api';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { useRead } from '@/src/lib/api/use-read';
import { CourseCard, ProgressPanel } from './components/course-parts';

export function LearnerScreen({ id }: { id: string }): ReactElement {
  const read = useRead(learnerApi.course, { params: { id } });
  const course = read.data;
  return (
    <ListPage
      title={course?.name ?? 'Learner'}
      header={course?.total ? <ProgressPanel title={`${ROLE_NAMES[course.role]} curriculum`} learner={course} /> : null}
      read={read}
      items={course?.modules ?? []}
      keyOf={(entry) => entry.id}
      empty={{ icon: GraduationCap, title: 'No training for this role yet' }}
      renderItem={(entry, index) => <CourseCard entry={entry} index={index} />}
    />
  );
}
