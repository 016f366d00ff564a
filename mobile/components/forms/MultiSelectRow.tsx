import { toggleItem } from '@daycomb/core/collections';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker, type PickerOption } from '../ui/Picker';
import { FieldRow, type FieldProps } from './FieldRow';
import { ValueButton } from './ValueButton';

type Props<Value> = FieldProps<Value[]> & { options: PickerOption<Value>[]; hint?: string };

export function MultiSelectRow<Value>({
  label,
  value,
  onChange,
  error,
  options,
  hint,
}: Props<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options
    .filter((option) => value.includes(option.value))
    .map((option) => option.label);

  return (
    <FieldRow label={label} error={error}>
      <ValueButton
        label={label}
        text={selectedLabels.join(', ') || t('common.none')}
        icon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Picker
          isMultiple
          title={label}
          hint={hint}
          options={options}
          selectedValues={value}
          onSelect={(selectedValue) => onChange(toggleItem(value, selectedValue))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldRow>
  );
}
