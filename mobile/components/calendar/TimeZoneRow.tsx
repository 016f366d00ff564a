import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatZoneName } from '@/stores/calendar/format';
import { useLocale } from '@/stores/clock';
import { FieldRow, type FieldProps } from '../forms/FieldRow';
import { ValueButton } from '../forms/ValueButton';
import { Picker, type PickerOption } from '../ui/Picker';

function listZoneOptions(preferredZones: string[]): PickerOption<string>[] {
  const zones = new Set([...preferredZones, 'UTC', ...Intl.supportedValuesOf('timeZone')]);
  return [...zones].map((zone) => ({
    value: zone,
    label: formatZoneName(zone),
    description: zone.includes('/') ? zone.split('/')[0] : undefined,
  }));
}

/** Unlike `SelectRow`, it lists its options only when opened, because listing zones is slow. */
export function TimeZoneRow({ value, onChange, error }: Omit<FieldProps<string>, 'label'>) {
  const { t } = useTranslation();
  const deviceZone = useLocale().zone;
  const [options, setOptions] = useState<PickerOption<string>[] | null>(null);
  const label = t('calendar.fields.timeZone');

  function selectZone(zone: string) {
    setOptions(null);
    return onChange(zone);
  }

  return (
    <FieldRow label={label} error={error}>
      <ValueButton
        label={label}
        text={formatZoneName(value)}
        icon="globe"
        onPress={() => setOptions(listZoneOptions([value, deviceZone]))}
      />
      {options && (
        <Picker
          title={label}
          options={options}
          selectedValues={[value]}
          onSelect={selectZone}
          onDismiss={() => setOptions(null)}
        />
      )}
    </FieldRow>
  );
}
