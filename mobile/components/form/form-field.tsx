import type { ReactElement, ReactNode } from 'react';
import { useController, useFormState, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import type { KeptForm } from './use-draft-form';

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface FormFieldProps<Values extends FieldValues, Name extends Path<Values>> {
  form: KeptForm<Values>;
  name: Name;
  children: (field: Binding<PathValue<Values, Name>>) => ReactNode;
}

/**
 * Binds any control to one field of a form.
 * @example <FormField form={form} name="title">{(field) => <TextBox label="Title" {...field} />}</FormField>
 */
export function FormField<Values extends FieldValues, Name extends Path<Values>>(
  props: FormFieldProps<Values, Name>,
): ReactNode {
  const { field, fieldState } = useController({ control: props.form.control, name: props.name });
  return props.children({ value: field.value, onChange: field.onChange, error: firstMessage(fieldState.error) });
}

/** The first message in an error, which for a list or an object lies further down. */
function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstMessage).find(Boolean);
}

interface FormFooterProps<Values extends FieldValues> {
  form: KeptForm<Values>;
  label: string;
  save: (values: Values) => Promise<unknown>;
}

/** The submit button, under the reason why saving failed: the field at fault may be scrolled out of view. */
export function FormFooter<Values extends FieldValues>({ form, label, save }: FormFooterProps<Values>): ReactElement {
  const { errors } = useFormState({ control: form.control });
  const { root, ...fields } = errors;
  const fieldProblem = firstMessage(fields);
  const problem = root?.message ?? fieldProblem;
  return (
    <>
      {problem ? <Notice tone="bad" message={problem === fieldProblem ? `Not saved. ${problem}` : problem} /> : null}
      <ActionButton label={label} onPress={() => form.submit(save)} />
    </>
  );
}

/** Says that the form holds an earlier draft, and offers a clean start. */
export function DraftNotice({ form: { discardDraft } }: { form: { discardDraft?: () => void } }): ReactElement | null {
  if (!discardDraft) return null;
  return (
    <Notice message="This is your unsaved draft.">
      <ActionButton label="Discard draft" variant="secondary" compact onPress={discardDraft} />
    </Notice>
  );
}
