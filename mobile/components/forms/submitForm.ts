import { Refusal } from '@daycomb/core/errors';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `save` with the form's values. The field errors of a `Refusal` appear beside their fields. */
export async function submitForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => unknown,
): Promise<void> {
  form.clearErrors();
  try {
    await form.handleSubmit((values) => save(values))();
  } catch (error) {
    const fieldErrors = error instanceof Refusal ? Object.entries(error.fields ?? {}) : [];
    for (const [name, message] of fieldErrors)
      form.setError(name as FieldPath<Values>, { message });
    // Rethrown, so that it is also announced when its field is scrolled out of view.
    throw error;
  }
}
