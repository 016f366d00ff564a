import { JOB_COLOR, listScheduledJobs, type Membership } from '@daycomb/core/business';
import { getDateRange } from '@daycomb/core/calendar';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStrip } from '@/components/calendar/DayStrip';
import { IconButton } from '@/components/common/IconButton';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { showBusinessMenu } from '@/stores/business/menu';
import { useClock, useLocale } from '@/stores/clock';
import { joinDetails } from '@/stores/format';
import { useRecords } from '@/stores/records';
import { ReadOnlyBanner } from '../ReadOnlyBanner';
import { InvitationCards } from '../team/InvitationCards';
import { RunningTimerCard } from '../time/RunningTimerCard';

type Props = { membership: Membership };

/** The top of Business home: today's jobs on the day strip, the menu and the running timer. */
export const BusinessOverview = memo(function BusinessOverview({ membership }: Props) {
  const { t } = useTranslation();
  const { business } = membership;
  const today = useClock((clock) => clock.today);
  const { zone } = useLocale();
  const todayJobs = useRecords((records) =>
    listScheduledJobs(
      records,
      getDateRange(today, today, zone),
      (job) => job.businessId === business.id,
    ),
  );
  const doneCount = todayJobs.filter(({ job }) => job.status === 'completed').length;
  const ranges = todayJobs.map(({ job, start, end }) => ({
    start,
    end,
    color: job.status === 'completed' ? undefined : JOB_COLOR,
  }));

  return (
    <>
      <HeaderCard
        title={business.name}
        subtitle={joinDetails(
          t('business.home.jobsToday', { count: todayJobs.length }),
          doneCount > 0 && t('business.home.doneCount', { count: doneCount }),
        )}
        accessory={
          <IconButton
            isCompact
            icon="more"
            label={t('business.home.menu')}
            onPress={() => showBusinessMenu(membership)}
          />
        }
      >
        {ranges.length > 0 && <DayStrip date={today} ranges={ranges} />}
      </HeaderCard>
      <InvitationCards />
      <ReadOnlyBanner business={business} />
      <RunningTimerCard />
    </>
  );
});
