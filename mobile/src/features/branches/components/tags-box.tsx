import { splitTags } from '@branchline/domain/branches/tags';
import { useState, type ReactElement } from 'react';
import { TextBox } from '@/components/form/text-box';

interface TagsBoxProps {
  value: string[] | undefined;
  onChange: (tags: string[]) => void;
  error?: string;
}

export function TagsBox({ value = [], onChange, error }: TagsBoxProps): ReactElement {
  // What was typed stays as typed, trailing comma and all, for as long as it means the same tags.
  const [typed, setTyped] = useState('');
  const text = splitTags(typed).join() === value.join() ? typed : value.join(', ');
  function type(next: string): void {
    setTyped(next);
    onChange(splitTags(next));
  }
  return (
    <TextBox
      label="Tags"
      hint="Separate with commas: mall, drive-through"
      autoCapitalize="none"
      value={text}
      onChange={type}
      error={error}
    />
  );
}
