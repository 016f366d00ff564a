import { toInstant, toLocalDateTime, type Instant } from '@daycomb/core/time';
import { useLocale } from '@/stores/clock';
import { DateAndTimeRow } from '../forms/DateAndTimeRow';
import type { FieldProps } from '../forms/FieldRow';

/** Edits an instant as a date and a time in the device's zone. */
export function InstantRow({ value, onChange, ...props }: FieldProps<Instant>) {
  const { zone } = useLocale();
  return (
    <DateAndTimeRow
      {...props}
      value={toLocalDateTime(value, zone)}
      onChange={(localDateTime) => onChange(toInstant(localDateTime, zone))}
    />
  );
}
