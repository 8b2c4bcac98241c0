import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Labelled } from '@/components/form/labelled';
import { TextBox } from '@/components/form/text-box';
import { Column } from '@/components/ui/flex';
import { Panel } from '@/components/ui/panel';
import { Segments } from '@/components/ui/segments';
import { MarkdownView } from './markdown-view';

const MODES = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
];

interface BodyFieldProps {
  label: string;
  value: string | null | undefined;
  onChange: (text: string) => void;
  error?: string;
}

/** Markdown text, with a preview of what learners will see. */
export function BodyField(field: BodyFieldProps): ReactElement {
  const [mode, setMode] = useState('write');
  return (
    <Column>
      <Segments options={MODES} value={mode} onChange={setMode} />
      {mode === 'write' ? (
        <TextBox
          multiline
          hint="Markdown: # heading, **bold**, - list, [link](https://…)"
          style={styles.tall}
          {...field}
        />
      ) : (
        <Labelled label={field.label} error={field.error}>
          <Panel style={styles.tall}>
            <MarkdownView source={field.value || 'Nothing to preview yet.'} />
          </Panel>
        </Labelled>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ tall: { minHeight: 180 } });
