import { clientKind, jobKind, sortNewestFirst, type Client } from '@daycomb/core/business';
import { t } from 'i18next';
import { useCallback } from 'react';
import { ClientOverviewCard } from '@/components/business/clients/ClientOverviewCard';
import { JobRow } from '@/components/business/jobs/JobRow';
import { SectionHeading } from '@/components/business/SectionHeading';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ClientDocuments } from '@/components/documents/ClientDocuments';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { archiveClient, restoreClient } from '@/stores/business/clients';
import { openEditor, useMembership } from '@/stores/business/membership';
import { showMenu } from '@/stores/dialog';
import type { ScreenProps } from '@/stores/navigation';
import { useRecord, useRecords } from '@/stores/records';

function showClientMenu(client: Client) {
  const { id, businessId } = client;
  return showMenu(client.name, [
    {
      icon: 'edit',
      label: t('common.edit'),
      onPress: () => openEditor(businessId, 'ClientEditor', { businessId, id }),
    },
    client.archived
      ? {
          icon: 'archive',
          label: t('business.clients.restore'),
          onPress: () => restoreClient(client),
        }
      : {
          icon: 'archive',
          label: t('business.clients.archive'),
          onPress: () => archiveClient(client),
        },
  ]);
}

export function ClientScreen({ route }: ScreenProps<'Client'>) {
  const { id } = route.params;
  const client = useRecord(clientKind, id);
  const membership = useMembership(client?.businessId);
  const jobs = useRecords(
    useCallback((records) => sortNewestFirst(records.listBy(jobKind, 'clientId', id)), [id]),
  );
  if (!client || !membership) return <MissingRecordScreen />;

  const { businessId } = client;
  const header = (
    <>
      <ClientOverviewCard client={client} />
      {membership.isAdmin && <ClientDocuments clientId={id} />}
      <SectionHeading title={t('business.home.sections.jobs')} />
    </>
  );
  const footer = membership.isAdmin ? (
    <BottomBar>
      <Button
        fills
        variant="primary"
        label={t('business.home.add.jobs')}
        onPress={() => openEditor(businessId, 'JobEditor', { businessId, clientId: id })}
      />
      <IconButton icon="more" label={t('common.more')} onPress={() => showClientMenu(client)} />
    </BottomBar>
  ) : (
    <BottomBar title={t('business.clients.client')} />
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <List
        items={jobs}
        getKey={(job) => job.id}
        renderItem={(job) => <JobRow job={job} showsClient={false} />}
        header={header}
        empty={<EmptyState icon="briefcase" title={t('business.clients.noJobs')} />}
      />
    </Screen>
  );
}
