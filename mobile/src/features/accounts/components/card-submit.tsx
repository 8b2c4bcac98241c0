import type { ComponentProps, ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { FormFooter } from '@/components/form/form-field';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';

/** The submit button of a short form whose fields are all in view, so their errors are not repeated above it. */
export function CardSubmit<Values extends FieldValues>({
  form,
  label,
  save,
}: ComponentProps<typeof FormFooter<Values>>): ReactElement {
  const { root, ...fields } = useFormState({ control: form.control }).errors;
  return (
    <>
      {root?.message && Object.keys(fields).length === 0 ? <Notice tone="bad" message={root.message} /> : null}
      <ActionButton label={label} onPress={() => form.submit(save)} />
    </>
  );
}
