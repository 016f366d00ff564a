import { clientKind, jobKind, sortNewestFirst } from '@daycomb/core/business';
import type { RecordReader } from '@daycomb/core/records';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { NoMatches } from '@/components/ui/NoMatches';
import { SearchListScreen } from '@/components/ui/SearchListScreen';
import { formatJobPeriod } from '@/stores/business/format';
import { addChatPhotoToJob } from '@/stores/capture/messageRecords';
import { joinDetails } from '@/stores/format';
import type { ScreenProps } from '@/stores/navigation';
import { useRecords } from '@/stores/records';

function listJobChoices(records: RecordReader) {
  const jobs = records.list(jobKind).filter(({ status }) => status !== 'cancelled');
  return sortNewestFirst(jobs).map((job) => ({
    job,
    title: job.title,
    keywords: records.get(clientKind, job.clientId)?.name,
  }));
}

export function ChooseJobScreen({ route: { params: photo } }: ScreenProps<'ChooseJobForPhoto'>) {
  const { t } = useTranslation();
  const choices = useRecords(listJobChoices);
  return (
    <SearchListScreen
      title={t('capture.message.chooseJob')}
      hint={t('capture.message.chooseJobHint')}
      items={choices}
      getKey={({ job }) => job.id}
      renderItem={({ job, keywords: clientName }) => (
        <ListRow
          title={job.title}
          subtitle={joinDetails(clientName, formatJobPeriod(job))}
          onPress={() => addChatPhotoToJob(photo, job)}
        />
      )}
      empty={<NoMatches />}
    />
  );
}
