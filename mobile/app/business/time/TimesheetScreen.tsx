import { DAYS_PER_WEEK, type Membership } from '@daycomb/core/business';
import { addDays, getWeekStart, toLocalDate } from '@daycomb/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimesheetList } from '@/components/business/time/TimesheetList';
import { WeekChart } from '@/components/business/time/WeekChart';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { SelectRow } from '@/components/forms/SelectRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { useMembership } from '@/stores/business/membership';
import {
  EVERYONE,
  exportTimesheet,
  useTimesheet,
  useTimesheetPeople,
  type TimesheetPerson,
} from '@/stores/business/timesheet';
import { formatRange, formatZoneName } from '@/stores/calendar/format';
import { useClock, useLocale } from '@/stores/clock';
import { joinDetails, useFormatter } from '@/stores/format';
import type { ScreenProps } from '@/stores/navigation';
import { getSession } from '@/stores/session';

type Props = { membership: Membership; initialUserId: string };

function WeeklyTimesheet({ membership: { business, isAdmin }, initialUserId }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const { zone: deviceZone, firstWeekday } = useLocale();
  const currentWeekStart = useClock(({ now }) =>
    getWeekStart(toLocalDate(now, business.timeZone), firstWeekday),
  );
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const [person, setPerson] = useState<TimesheetPerson>(initialUserId);
  const people = useTimesheetPeople(business.id);
  const timesheet = useTimesheet(business, person, weekStart);
  const personName = people.find(({ value }) => value === person)?.label ?? '';

  const header = (
    <HeaderCard
      title={formatDuration(timesheet.minuteCount)}
      subtitle={joinDetails(
        personName,
        formatRange(
          formatDate(weekStart, 'short'),
          formatDate(addDays(weekStart, DAYS_PER_WEEK - 1), 'short'),
        ),
        business.timeZone !== deviceZone &&
          t('business.timesheet.zone', { zone: formatZoneName(business.timeZone) }),
      )}
    >
      <WeekChart days={timesheet.days} />
    </HeaderCard>
  );
  const footer = (
    <>
      {isAdmin && (
        <SelectRow
          label={t('business.time.person')}
          options={people}
          value={person}
          onChange={setPerson}
        />
      )}
      <BottomBar>
        <Button
          fills
          variant="primary"
          label={t('business.timesheet.export')}
          disabled={timesheet.days.every(({ lines }) => lines.length === 0)}
          onPress={() => exportTimesheet(timesheet, personName, weekStart)}
        />
        <IconButton
          icon="chevronLeft"
          label={t('business.timesheet.previousWeek')}
          onPress={() => setWeekStart(addDays(weekStart, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="chevronRight"
          label={t('business.timesheet.nextWeek')}
          disabled={weekStart >= currentWeekStart}
          onPress={() => setWeekStart(addDays(weekStart, DAYS_PER_WEEK))}
        />
      </BottomBar>
    </>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <TimesheetList timesheet={timesheet} showsNames={person === EVERYONE} header={header} />
    </Screen>
  );
}

export function TimesheetScreen({ route }: ScreenProps<'Timesheet'>) {
  const { businessId, userId = getSession().userId } = route.params;
  const membership = useMembership(businessId);
  if (!membership) return <MissingRecordScreen />;
  return <WeeklyTimesheet membership={membership} initialUserId={userId} />;
}
