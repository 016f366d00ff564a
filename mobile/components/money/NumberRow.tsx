import { Input } from '../common/Input';
import { FieldRow } from '../forms/FieldRow';
import { useNumberInput, type NumberField } from './useNumberInput';

type Props = NumberField & { label: string; placeholder?: string };

/** A form row for a decimal, or for an amount in minor units when `currency` is given. */
export function NumberRow({ label, placeholder, ...field }: Props) {
  const { error, inputProps } = useNumberInput(field);
  return (
    <FieldRow label={label} error={error}>
      <Input fills label={label} placeholder={placeholder} {...inputProps} />
    </FieldRow>
  );
}
