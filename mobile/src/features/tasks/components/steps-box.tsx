import { useState, type ReactElement } from 'react';
import { TextBox } from '@/components/form/text-box';

interface StepsBoxProps {
  label?: string;
  value: string[] | undefined;
  onChange: (steps: string[]) => void;
  error?: string;
}

const stepsIn = (text: string): string[] => text.split('\n').flatMap((line) => line.trim() || []);

/** Steps as lines of text, which is the quickest way to type, paste and reorder them. */
export function StepsBox({ label = 'Steps', value = [], onChange, error }: StepsBoxProps): ReactElement {
  const [typed, setTyped] = useState('');
  const saved = value.join('\n');
  function change(text: string): void {
    setTyped(text);
    onChange(stepsIn(text));
  }
  // What is being typed keeps its blank lines and trailing spaces, until the value changes from outside.
  const text = stepsIn(typed).join('\n') === saved ? typed : saved;
  return (
    <TextBox
      label={label}
      hint="Optional. One step on each line."
      multiline
      value={text}
      onChange={change}
      error={error}
    />
  );
}
