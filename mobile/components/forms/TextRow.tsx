import { Input, type InputProps } from '../common/Input';
import { FieldRow, type FieldProps } from './FieldRow';

type Props = Omit<InputProps, 'value' | 'onChange'> &
  Omit<FieldProps<string>, 'value'> & { value: string | null };

export function TextRow({ label, value, onChange, error, ...props }: Props) {
  return (
    <FieldRow label={label} error={error}>
      <Input fills label={label} value={value ?? ''} onChangeText={onChange} {...props} />
    </FieldRow>
  );
}
