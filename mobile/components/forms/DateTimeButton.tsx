import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { runAction } from '@/stores/feedback';
import { useFormatter } from '@/stores/format';
import { getServices } from '@/stores/runtime';
import { ValueButton } from './ValueButton';

const DEFAULT_TIME = '09:00';

type Props = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string | null;
  onChange(value: string): unknown;
};

/** An input cell that opens the phone's date or time picker. */
export function DateTimeButton({ mode, label, value, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatTimeOfDay } = useFormatter();
  const today = useClock((clock) => clock.today);
  const [isOpen, setIsOpen] = useState(false);
  const { DateTimePicker } = getServices();
  const formatValue = mode === 'date' ? formatDate : formatTimeOfDay;

  function confirmValue(pickedValue: string) {
    setIsOpen(false);
    void runAction(() => onChange(pickedValue));
  }

  return (
    <>
      <ValueButton
        label={label}
        text={value ? formatValue(value) : t('common.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={value ?? (mode === 'date' ? today : DEFAULT_TIME)}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
