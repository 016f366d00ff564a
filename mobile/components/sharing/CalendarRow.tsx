import { canEditCalendar } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { useRecords, useUser } from '@/stores/records';
import { listSharedCalendars } from '@/stores/sharing/participants';
import type { FieldProps } from '../forms/FieldRow';
import { SelectRow } from '../forms/SelectRow';

/** Chooses an event's shared calendar. Renders nothing if the user can add to none. */
export function CalendarRow(field: Omit<FieldProps<string | null>, 'label'>) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const calendars = useRecords((records) =>
    listSharedCalendars(records).filter(({ id }) => canEditCalendar(records, id, userId)),
  );
  if (calendars.length === 0) return null;

  const options = calendars.map(({ id, name, memberIds }) => ({
    value: id,
    label: name,
    description: t('sharing.memberCount', { count: memberIds.length }),
  }));
  return (
    <SelectRow
      {...field}
      label={t('sharing.event.calendar')}
      options={[{ value: null, label: t('sharing.event.ownCalendar') }, ...options]}
    />
  );
}
