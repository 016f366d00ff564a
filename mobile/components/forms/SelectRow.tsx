import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker, type PickerOption } from '../ui/Picker';
import { FieldRow, type FieldProps } from './FieldRow';
import { ValueButton } from './ValueButton';

type Props<Value> = FieldProps<Value> & {
  options: PickerOption<Value>[];
  hint?: string;
  /** A "+" in the picker, which closes it first. */
  addAction?: { label: string; onPress(): unknown };
};

export function SelectRow<Value>({
  label,
  value,
  onChange,
  error,
  options,
  hint,
  addAction,
}: Props<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    return onChange(selectedValue);
  }

  function addOption() {
    setIsOpen(false);
    return addAction?.onPress();
  }

  return (
    <FieldRow label={label} error={error}>
      <ValueButton
        label={label}
        text={selectedOption?.label ?? t('common.choose')}
        leading={selectedOption?.leading}
        icon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Picker
          title={label}
          hint={hint}
          options={options}
          selectedValues={[value]}
          addAction={addAction && { label: addAction.label, onPress: addOption }}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldRow>
  );
}
