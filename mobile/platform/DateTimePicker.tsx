import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/services/interfaces/device';
import { useLocale } from '@/stores/clock';
import { usePalette } from '@/stores/theme';
import { crashReporter } from './crashReporter';

type Mode = DateTimePickerProps['mode'];

/** The pickers run in UTC, so that a wall time is not shifted by the phone's zone. */
const PICKER_ZONE = 'UTC';

function parseValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`);
}

function formatValue(mode: Mode, date: Date): string {
  const text = date.toISOString();
  return mode === 'date' ? text.slice(0, 10) : text.slice(11, 16);
}

/** Uses the imperative API, because the component resets the user's selection at each render. */
function AndroidDateTimePicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { uses24HourClock } = useLocale();
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatValue(mode, date)));
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      timeZoneName: PICKER_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(crashReporter.report);
    };
  }, [mode, value, uses24HourClock]);

  return null;
}

function IosDateTimePicker({ mode, label, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [date, setDate] = useState(() => parseValue(mode, value));
  return (
    <Sheet title={label} onDismiss={onDismiss}>
      <NativePicker
        mode={mode}
        value={date}
        timeZoneName={PICKER_ZONE}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={palette.scheme}
        accentColor={palette.outline}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
      <Button
        variant="primary"
        label={t('common.done')}
        onPress={() => onConfirm(formatValue(mode, date))}
      />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
