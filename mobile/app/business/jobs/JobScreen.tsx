import { jobKind } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { ChecklistCard } from '@/components/business/jobs/ChecklistCard';
import { JobActionBar } from '@/components/business/jobs/JobActionBar';
import { JobNotesCard } from '@/components/business/jobs/JobNotesCard';
import { JobOverviewCard } from '@/components/business/jobs/JobOverviewCard';
import { JobPhotosCard } from '@/components/business/jobs/JobPhotosCard';
import { SignatureCard } from '@/components/business/jobs/SignatureCard';
import { ReadOnlyBanner } from '@/components/business/ReadOnlyBanner';
import { JobTimer } from '@/components/business/time/JobTimer';
import { TimeLogCard } from '@/components/business/time/TimeLogCard';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { JobBillingCard } from '@/components/documents/JobBillingCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { useMembership } from '@/stores/business/membership';
import type { ScreenProps } from '@/stores/navigation';
import { useRecord } from '@/stores/records';
import { useIsLargeText } from '@/stores/textScale';

export function JobScreen({ route }: ScreenProps<'Job'>) {
  const { t } = useTranslation();
  const job = useRecord(jobKind, route.params.id);
  const membership = useMembership(job?.businessId);
  const isLargeText = useIsLargeText();
  if (!job || !membership) return <MissingRecordScreen />;

  const { business, isAdmin } = membership;
  // With large text, a timer in the footer would leave no room for the job.
  const footer = (
    <>
      {!isLargeText && <JobTimer job={job} />}
      <JobActionBar job={job} isAdmin={isAdmin} />
    </>
  );
  return (
    <Screen footer={footer}>
      <JobOverviewCard job={job} />
      {isLargeText && <JobTimer job={job} />}
      <ReadOnlyBanner business={business} />
      {job.notes && (
        <Card title={t('business.jobs.fields.notes')}>
          <Text selectable size="label">
            {job.notes}
          </Text>
        </Card>
      )}
      <ChecklistCard job={job} />
      <JobPhotosCard job={job} />
      <JobNotesCard job={job} isAdmin={isAdmin} />
      <SignatureCard job={job} />
      <TimeLogCard job={job} />
      <JobBillingCard jobId={job.id} />
    </Screen>
  );
}
