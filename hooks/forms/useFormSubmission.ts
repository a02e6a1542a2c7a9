import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAsyncTask } from '../data/useAsyncTask';

/** Submits `form` to `task`. The error of a failed submission is cleared when a field changes. */
export function useFormSubmission<Input extends FieldValues, Output>(
  { handleSubmit, subscribe }: UseFormReturn<Input, unknown, Output>,
  task: (values: Output) => Promise<unknown>,
) {
  const { isRunning, errorMessage, run, clearError } = useAsyncTask(task);

  useEffect(() => subscribe({ formState: { values: true }, callback: clearError }), [subscribe, clearError]);

  return { isRunning, errorMessage, submit: () => handleSubmit(run)() };
}

export type FormSubmission = ReturnType<typeof useFormSubmission>;
