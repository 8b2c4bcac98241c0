import { hasRole, HQ } from '@branchline/domain/accounts/roles';
import { learnerApi } from '@branchline/domain/training/api';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement, ReactNode } from 'react';
import { ListPage } from '@/components/layout/list-page';
import { ActionButton } from '@/components/ui/action-button';
import { useRead } from '@/src/lib/api/use-read';
import { useActor } from '@/src/lib/session';
import { CourseCard, ProgressPanel } from './course-parts';

const openModule = (id: string): void => router.push(`/training/modules/${id}`);

export function OwnCourseView({ switcher }: { switcher: ReactNode }): ReactElement {
  const actor = useActor();
  const read = useRead(learnerApi.course, { params: { id: actor.id } });
  const course = read.data;
  const next = course?.modules.find((entry) => entry.state !== 'passed');
  const setCurriculum = (): void => router.push(`/training/curricula/${actor.role}`);
  return (
    <ListPage
      title="Training"
      header={
        <>
          {switcher}
          {course?.total ? <ProgressPanel title="Your curriculum" learner={course} /> : null}
        </>
      }
      footer={next && <ActionButton label="Take the next module" onPress={() => openModule(next.id)} />}
      read={read}
      items={course?.modules ?? []}
      keyOf={(entry) => entry.id}
      empty={{
        icon: GraduationCap,
        title: 'No training for your role yet',
        message: 'The modules that HQ chooses for your role appear here.',
        action: hasRole(actor, HQ) && { label: 'Choose modules', onPress: setCurriculum },
      }}
      renderItem={(entry, index) => <CourseCard entry={entry} index={index} onPress={() => openModule(entry.id)} />}
    />
  );
}
