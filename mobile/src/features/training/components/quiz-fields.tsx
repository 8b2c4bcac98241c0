import { TRAINING_LIMITS, type moduleSchema } from '@branchline/domain/training/api';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { InferType } from 'yup';
import { ChoiceChips } from '@/components/form/choice-chips';
import { TextBox } from '@/components/form/text-box';
import type { KeptForm } from '@/components/form/use-draft-form';
import { ActionButton } from '@/components/ui/action-button';
import { Row } from '@/components/ui/flex';
import { GlyphButton } from '@/components/ui/glyph-button';
import { Panel } from '@/components/ui/panel';

export type ModuleValues = InferType<typeof moduleSchema>;
type Question = ModuleValues['quiz'][number];

const NO_ANSWER = -1;
export const blankQuestion = (): Question => ({ q: '', options: ['', ''], answer: NO_ANSWER });
const letterOf = (option: number): string => String.fromCharCode(65 + option);

/** The right answer follows its option; if that is the one removed, it must be chosen again. */
function withoutOption({ q, options, answer }: Question, removed: number): Question {
  const shifted = answer > removed ? answer - 1 : answer;
  return { q, options: options.filter((_, at) => at !== removed), answer: answer === removed ? NO_ANSWER : shifted };
}

interface QuestionProps {
  number: number;
  question: Question;
  errorAt: (path: 'q' | 'answer' | `options.${number}`) => string | undefined;
  onChange: (question: Question) => void;
  onRemove?: () => void;
}

function QuestionFields({ number, question, errorAt, onChange, onRemove }: QuestionProps): ReactElement {
  const { q, options, answer } = question;
  const change = (part: Partial<Question>): void => onChange({ ...question, ...part });
  return (
    <Panel
      title={`Question ${number}`}
      aside={onRemove && <GlyphButton icon={Trash} label={`Remove question ${number}`} onPress={onRemove} />}
      testID={`question-${number}`}
    >
      <TextBox label="Question" value={q} onChange={(text) => change({ q: text })} error={errorAt('q')} />
      {options.map((option, at) => (
        <Row key={at} gap="xs">
          <TextBox
            label={`Option ${letterOf(at)}`}
            grow
            value={option}
            onChange={(text) => change({ options: options.map((old, index) => (index === at ? text : old)) })}
            error={errorAt(`options.${at}`)}
          />
          {options.length > 2 ? (
            <GlyphButton
              icon={X}
              label={`Remove option ${letterOf(at)}`}
              onPress={() => onChange(withoutOption(question, at))}
            />
          ) : null}
        </Row>
      ))}
      {options.length < TRAINING_LIMITS.options ? (
        <ActionButton label="Add option" variant="link" compact onPress={() => change({ options: [...options, ''] })} />
      ) : null}
      <ChoiceChips
        label="Right answer"
        options={options.map((_, value) => ({ value, label: letterOf(value) }))}
        value={answer}
        onChange={(chosen) => change({ answer: chosen })}
        error={errorAt('answer')}
      />
    </Panel>
  );
}

export function QuizFields({ form }: { form: KeptForm<ModuleValues> }): ReactElement {
  const { field, formState } = useController({ control: form.control, name: 'quiz' });
  const { value: quiz, onChange } = field;
  return (
    <>
      {quiz.map((question, at) => (
        <QuestionFields
          key={at}
          number={at + 1}
          question={question}
          errorAt={(path) => form.getFieldState(`quiz.${at}.${path}`, formState).error?.message}
          onChange={(changed) => onChange(quiz.map((old, index) => (index === at ? changed : old)))}
          onRemove={quiz.length > 1 ? () => onChange(quiz.filter((_, index) => index !== at)) : undefined}
        />
      ))}
      {quiz.length < TRAINING_LIMITS.questions ? (
        <ActionButton
          label="Add question"
          variant="soft"
          icon={Plus}
          onPress={() => onChange([...quiz, blankQuestion()])}
        />
      ) : null}
    </>
  );
}
