import { Refusal } from '@branchline/domain/core/refusal';
import { performanceApi } from '@branchline/domain/performance/api';
import { PERSON_CARD_DAYS } from '@branchline/domain/performance/wording';
import type { ReactElement } from 'react';
import { Panel } from '@/components/ui/panel';
import { Loaded } from '@/components/ui/read-states';
import { Words } from '@/components/ui/words';
import { useRead } from '@/src/lib/api/use-read';
import { PersonFigureGrid } from './components/person-figure-grid';

/** A person's performance card. It is for themselves, their managers and HQ; others see nothing. */
export function PersonCard({ userId }: { userId: string }): ReactElement | null {
  const read = useRead(performanceApi.person, { params: { id: userId } });
  if (read.error instanceof Refusal && read.error.status === 403) return null;
  return (
    <Panel
      title="Performance"
      aside={
        <Words variant="caption" tone="soft">
          Last {PERSON_CARD_DAYS} days
        </Words>
      }
    >
      <Loaded read={read}>{(person) => <PersonFigureGrid person={person} />}</Loaded>
    </Panel>
  );
}
