import { Refusal } from '@branchline/domain/core/refusal';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { recall, remember } from '@/src/lib/storage/remembered';

export interface KeptForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Validates, then saves. A thrown refusal lands beside its fields or in the footer, and nothing typed is lost. */
  submit: (save: (values: Values) => Promise<unknown>) => Promise<void>;
  /** Set while the form shows a draft from an earlier visit. */
  discardDraft?: () => void;
}

/**
 * A form that validates with the server's own schema. With a `draftKey`, what was typed survives leaving the screen.
 * @example const form = useDraftForm(branchSchema, { name: '' }, 'branch.new');
 */
export function useDraftForm<Shape extends AnyObjectSchema>(
  schema: Shape,
  defaults: DefaultValues<InferType<Shape>>,
  draftKey?: string,
): KeptForm<InferType<Shape>> {
  type Values = InferType<Shape>;
  const key = draftKey && `draft/${draftKey}`;
  const [draft, setDraft] = useState(() => (key ? recall<Partial<Values>>(key) : undefined));
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: { ...defaults, ...draft },
  });

  useEffect(() => {
    if (!key) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => name && remember(key, values),
    });
  }, [form, key]);

  function forgetDraft(): void {
    if (key) remember(key, undefined);
    setDraft(undefined);
  }
  function showRefusal(error: unknown): void {
    const fields = Object.entries(error instanceof Refusal ? (error.fields ?? {}) : {});
    for (const [path, message] of fields) form.setError(path.replace(/\[(\d+)]/g, '.$1') as Path<Values>, { message });
    form.setError('root', { message: (error as Error).message });
  }
  async function saveOnce(values: Values, save: (values: Values) => Promise<unknown>): Promise<void> {
    // From here the queue holds the input. A draft kept beside it would be saved twice if the app were killed.
    if (key) remember(key, undefined);
    await save(values).then(forgetDraft, (error: unknown) => {
      if (key) remember(key, form.getValues());
      showRefusal(error);
    });
  }
  function discardDraft(): void {
    form.reset(defaults);
    forgetDraft();
  }
  return {
    ...form,
    submit: (save) => form.handleSubmit((values) => saveOnce(values, save))(),
    discardDraft: draft && discardDraft,
  };
}
