import { createElement, use, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { InputKind } from '@/components/layout/sheet-parts';
import { color, space } from '@/src/lib/theme';
import { boxStyles, Labelled, type LabelledProps } from './labelled';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare input that also works inside a sheet. */
export const BareInput = (props: InputProps): ReactElement =>
  createElement(use(InputKind), { placeholderTextColor: color.inkQuiet, maxFontSizeMultiplier: 1.6, ...props });

interface TextBoxProps extends LabelledProps, Omit<InputProps, 'value' | 'onChange'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
}

/**
 * A labelled text input.
 * @example <TextBox label="Title" value={title} onChange={setTitle} />
 */
export function TextBox({ label, hint, error, grow, value, onChange, style, ...input }: TextBoxProps): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error} grow={grow}>
      <BareInput
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        style={[
          boxStyles.box,
          boxStyles.text,
          input.multiline && styles.multiline,
          error ? boxStyles.invalid : null,
          style,
        ]}
        {...input}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' } });
