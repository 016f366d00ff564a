import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/services/interfaces/device';
import { useLocale } from '@/stores/clock';
import { usePalette } from '@/stores/theme';

/** The picker runs in UTC, so that a wall time is not shifted by the phone's zone. */
export function DateTimePicker({ mode, label, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { uses24HourClock } = useLocale();
  const [date, setDate] = useState(
    () => new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`),
  );

  function confirmDate(pickedDate: Date) {
    const text = pickedDate.toISOString();
    onConfirm(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
  }

  // Android shows a dialog of its own; iOS draws the picker inline.
  if (Platform.OS === 'android') {
    return (
      <NativePicker
        mode={mode}
        value={date}
        timeZoneName="UTC"
        is24Hour={uses24HourClock}
        onValueChange={(_event, pickedDate) => confirmDate(pickedDate)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={label} onDismiss={onDismiss}>
      <NativePicker
        mode={mode}
        value={date}
        timeZoneName="UTC"
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={palette.scheme}
        accentColor={palette.outline}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
      <Button variant="primary" label={t('common.done')} onPress={() => confirmDate(date)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
