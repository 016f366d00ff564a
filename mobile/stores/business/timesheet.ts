import {
  buildTimesheet,
  formatTimesheetCsv,
  getMemberName,
  listTeamMembers,
  timeEntryKind,
  type Business,
  type Timesheet,
} from '@daycomb/core/business';
import { CSV_MIME_TYPE } from '@daycomb/core/csv';
import type { LocalDate } from '@daycomb/core/time';
import { t } from 'i18next';
import { useCallback } from 'react';
import { useClock } from '../clock';
import { getRecords, useRecords } from '../records';
import { getServices } from '../runtime';

export const EVERYONE = 'everyone';

/** A user id, `EVERYONE`, or null for the members whose accounts were deleted. */
export type TimesheetPerson = string | null;

export function useTimesheet(
  { id, timeZone }: Business,
  person: TimesheetPerson,
  weekStart: LocalDate,
): Timesheet {
  const now = useClock((clock) => clock.now);
  return useRecords(
    useCallback(
      (records) => {
        const entries = records
          .listBy(timeEntryKind, 'businessId', id)
          .filter(({ userId }) => person === EVERYONE || userId === person);
        return buildTimesheet(entries, { weekStart, zone: timeZone, now });
      },
      [id, timeZone, person, weekStart, now],
    ),
  );
}

export async function exportTimesheet(
  timesheet: Timesheet,
  personName: string,
  weekStart: LocalDate,
): Promise<void> {
  const { files } = getServices();
  const safeName = personName.replace(/[\\/:*?"<>|%#]/g, '');
  const fileName = `${t('business.timesheet.title')} ${safeName} ${weekStart}.csv`;
  const text = formatTimesheetCsv(timesheet, getRecords());
  await files.share(await files.writeText(fileName, CSV_MIME_TYPE, text));
}

/** The active members, and everyone else who has logged time, as options of a picker. */
export function useTimesheetPeople(businessId: string) {
  return useRecords(
    useCallback(
      (records) => {
        const activeMembers = listTeamMembers(records, businessId).filter(
          ({ status }) => status === 'active',
        );
        const entries = records.listBy(timeEntryKind, 'businessId', businessId);
        const userIds = new Set([...activeMembers, ...entries].map(({ userId }) => userId));
        return [
          { value: EVERYONE, label: t('business.timesheet.everyone') },
          ...[...userIds].map((value) => ({
            value,
            label: getMemberName(records, businessId, value),
          })),
        ];
      },
      [businessId],
    ),
  );
}
