import { moduleApi } from '@branchline/domain/training/api';
import type { Attempt, ShownModule } from '@branchline/domain/training/records';
import { useEffect, useState, type ReactElement } from 'react';
import { Page } from '@/components/layout/page';
import { ActionButton } from '@/components/ui/action-button';
import { Column } from '@/components/ui/flex';
import { GroupLabel } from '@/components/ui/group-label';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { NotLoaded } from '@/components/ui/read-states';
import { TickRow } from '@/components/ui/tick-row';
import { Words } from '@/components/ui/words';
import { useRead } from '@/src/lib/api/use-read';
import { flashError } from '@/src/lib/feedback';
import { leaveScreen } from '@/src/lib/navigation';
import { queueWrite, saveWrite } from '@/src/lib/queue/writes';
import { useRemembered } from '@/src/lib/storage/remembered';
import { MarkdownView } from './components/markdown-view';
import { ModuleVideo } from './components/module-video';

const backToTraining = (): void => leaveScreen('/training');

function Result({ attempt, module }: { attempt: Attempt; module: ShownModule }): ReactElement {
  const tally = `${attempt.correct} of ${module.quiz.length} right (${attempt.score}%)`;
  return (
    <Column aria-live="polite">
      {attempt.passed ? (
        <Notice tone="good" message={`Passed: ${tally}.`} />
      ) : (
        <Notice tone="caution" message={`Not passed: ${tally}. You need ${module.passMark}%, so try again.`} />
      )}
    </Column>
  );
}

function Lesson({ module }: { module: ShownModule }): ReactElement {
  const { id, title, kind, videoKey, body, quiz, passMark } = module;
  const [chosen, setChosen] = useRemembered<Record<number, number>>(`quiz/${id}`, {});
  const [attempt, setAttempt] = useState<Attempt>();
  const [triedSubmit, setTriedSubmit] = useState(false);
  const open = quiz.findIndex((question, at) => question.options[chosen[at] ?? -1] === undefined);
  useEffect(() => {
    queueWrite(moduleApi.begin, { params: { id } }, { label: `Open module: ${title}` }).catch(flashError);
  }, [id, title]);

  async function submit(): Promise<void> {
    setTriedSubmit(open >= 0);
    if (open >= 0) return;
    const answers = quiz.map((_, at) => chosen[at] ?? 0);
    const outcome = await saveWrite(
      moduleApi.attempt,
      { params: { id }, body: { answers } },
      { label: `Quiz: ${title}` },
    );
    if (outcome.state === 'queued') return backToTraining();
    setAttempt(outcome.result);
  }
  function choose(question: number, option: number): void {
    setChosen({ ...chosen, [question]: option });
    setAttempt(undefined);
  }

  return (
    <Page
      title={title}
      footer={
        <>
          {triedSubmit && open >= 0 ? <Notice tone="bad" message={`Answer question ${open + 1} first`} /> : null}
          {attempt ? <Result attempt={attempt} module={module} /> : null}
          {attempt?.passed ? (
            <ActionButton label="Back to training" onPress={backToTraining} />
          ) : (
            <ActionButton label="Submit answers" onPress={submit} />
          )}
        </>
      }
    >
      {kind === 'video' && videoKey ? <ModuleVideo videoKey={videoKey} /> : null}
      {body ? (
        <Panel>
          <MarkdownView source={body} />
        </Panel>
      ) : null}
      <GroupLabel text={`Quiz · pass mark ${passMark}%`} />
      {quiz.map(({ q, options }, at) => (
        <Panel key={at}>
          <Words variant="strong">
            {at + 1}. {q}
          </Words>
          <Column gap="none" role="radiogroup" aria-label={`Question ${at + 1}`}>
            {options.map((label, option) => (
              <TickRow
                key={option}
                role="radio"
                label={label}
                value={chosen[at] === option}
                onChange={() => choose(at, option)}
              />
            ))}
          </Column>
        </Panel>
      ))}
    </Page>
  );
}

export function LessonScreen({ id }: { id: string }): ReactElement {
  const read = useRead(moduleApi.read, { params: { id } });
  if (read.data) return <Lesson module={read.data} />;
  return (
    <Page title="Module">
      <NotLoaded read={read} />
    </Page>
  );
}
