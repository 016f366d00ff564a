import { clientKind, jobKind, sortNewestFirst } from '@daycomb/core/business';
import type { RecordReader } from '@daycomb/core/records';
import { createSearch } from '@daycomb/core/text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { NoMatches } from '@/components/ui/NoMatches';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { formatJobPeriod } from '@/stores/business/format';
import { addChatPhotoToJob } from '@/stores/capture/messageRecords';
import { joinDetails } from '@/stores/format';
import type { ScreenProps } from '@/stores/navigation';
import { useRecords } from '@/stores/records';

function listJobChoices(records: RecordReader) {
  const jobs = records.list(jobKind).filter(({ status }) => status !== 'cancelled');
  return sortNewestFirst(jobs).map((job) => ({
    job,
    clientName: records.get(clientKind, job.clientId)?.name,
  }));
}

export function ChooseJobScreen({ route: { params: photo } }: ScreenProps<'ChooseJobForPhoto'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const choices = useRecords(listJobChoices);
  const searchChoices = useMemo(
    () => createSearch(choices, ({ job, clientName }) => joinDetails(job.title, clientName)),
    [choices],
  );

  const footer = (
    <BottomBar>
      <SearchInput value={query} onChangeText={setQuery} />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <HeaderCard title={t('capture.message.chooseJob')} />
      <List
        items={searchChoices(query)}
        getKey={({ job }) => job.id}
        renderItem={({ job, clientName }) => (
          <ListRow
            title={job.title}
            subtitle={joinDetails(clientName, formatJobPeriod(job))}
            onPress={() => addChatPhotoToJob(photo, job)}
          />
        )}
        empty={<NoMatches />}
      />
    </Screen>
  );
}
