import { check, WHOLE_INPUT } from '@loyalty/shared/contracts/problems';
import { invalidInput } from '@loyalty/shared/contracts/refusal';
import { useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { currentLanguage } from '@/i18n';
import { ApiError } from '@/services/api/api-error';

/** react-hook-form ignores a resolver's `root` error, so a problem of the whole form goes by this name. */
const WHOLE_FORM = 'wholeForm';

export type ContractForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** Makes the handler of a button: validates, then calls `save` with the clean values, one save at a time. */
  submit(save: (values: Output) => unknown): () => Promise<void>;
  submitting: boolean;
  /** Why the last save failed, for `<RequestError>`. */
  error: Error | null;
  /** Something was typed that is neither saved nor being saved. */
  unsaved: boolean;
};

function resolverOf<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const checked = check(schema, values, currentLanguage());
    if (!checked.fields) return { values: checked.value, errors: {} };
    const errors: FieldErrors<Input> = {};
    for (const [path, message] of Object.entries(checked.fields)) {
      set(errors, path === WHOLE_INPUT ? WHOLE_FORM : path, { type: 'validate', message });
    }
    return { values: {}, errors };
  };
}

function invalid(message: string): ApiError {
  return new ApiError(invalidInput.status, { code: invalidInput.code, message });
}

/** A form that validates as the server does, and keeps what was typed when a save fails. */
export function useContractForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): ContractForm<Input, Output> {
  // react-hook-form changes its objects in place, which the React Compiler's caching would hide.
  'use no memo';
  const form = useForm<Input, unknown, Output>({ resolver: resolverOf(schema), defaultValues });
  const [error, setError] = useState<Error | null>(null);
  const [submitting, setSubmitting] = useState(false);
  // A second tap can come before the render that disables the button.
  const busy = useRef(false);

  function showFailure(failure: unknown): void {
    const problems = Object.entries((failure instanceof ApiError && failure.fields) || {});
    const unplaced: string[] = [];
    for (const [path, message] of problems) {
      if (get(form.getValues(), path) === undefined) unplaced.push(message);
      else form.setError(path as Path<Input>, { type: 'server', message });
    }
    if (unplaced.length > 0) setError(invalid(unplaced.join(' ')));
    else if (!problems.some(([, message]) => message === (failure as ApiError).message)) {
      // Unless a field already says the very same thing.
      setError(failure instanceof Error ? failure : new Error(String(failure)));
    }
  }

  function showWholeFormProblem(errors: FieldErrors<Input>): void {
    const message = get(errors, `${WHOLE_FORM}.message`) as string | undefined;
    if (message) setError(invalid(message));
  }

  const submit = (save: (values: Output) => unknown) => async (): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    setError(null);
    setSubmitting(true);
    try {
      await form.handleSubmit(async (values) => {
        await save(values);
        form.reset(form.getValues());
      }, showWholeFormProblem)();
    } catch (failure) {
      showFailure(failure);
    } finally {
      busy.current = false;
      setSubmitting(false);
    }
  };

  return { ...form, submit, submitting, error, unsaved: form.formState.isDirty && !submitting };
}
