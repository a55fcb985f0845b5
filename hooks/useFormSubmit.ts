import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/services/api/ApiError';

import { useAction, type Action } from './useAction';

/** Validate, then save. A server refusal that names a field of the form appears under that field. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<void>,
): Action<[]> {
  async function saveAndReportFields(values: Output): Promise<void> {
    try {
      await save(values);
    } catch (error) {
      const fieldErrors = error instanceof ApiError ? Object.entries(error.body.fieldErrors ?? {}) : [];
      const ownFieldErrors = fieldErrors.filter(
        ([name]) => form.getValues(name as Path<Values>) !== undefined,
      );
      if (ownFieldErrors.length === 0) throw error;
      ownFieldErrors.forEach(([name, code], index) =>
        form.setError(name as Path<Values>, { message: code }, { shouldFocus: index === 0 }),
      );
    }
  }
  return useAction(() => form.handleSubmit(saveAndReportFields)());
}
