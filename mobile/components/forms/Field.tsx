import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { FieldProps } from './FieldRow';

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = {
  form: UseFormReturn<Values>;
  name: Name;
  render(field: Omit<FieldProps<FieldPathValue<Values, Name>>, 'label'>): ReactElement;
};

/** Connects any form row to a form: `render={(field) => <TextRow label={label} {...field} />}`. */
export function Field<Values extends FieldValues, Name extends FieldPath<Values>>({
  form,
  name,
  render,
}: Props<Values, Name>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return render({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}
