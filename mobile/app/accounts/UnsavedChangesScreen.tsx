import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { COMMAND_TRANSPORT, type CommandPayload } from '@/services/sync/commands';
import type { OutboxEntry } from '@/services/sync/outboxEntry';
import { listTypedText } from '@/services/sync/typedText';
import { copyText } from '@/stores/feedback';
import { joinDetails, useFormatter } from '@/stores/format';
import { useOutboxEntries } from '@/stores/records';
import { getSession } from '@/stores/session';

type Props = { entry: OutboxEntry };

function RefusedChange({ entry }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { outbox } = getSession().sync;
  const typedText = listTypedText(entry.payload).join('\n');
  const subjectsBySegment: Record<string, string> = t('common.unsaved.subjects', {
    returnObjects: true,
  });
  // The innermost resource in the command's path names what was changed.
  const segments = (entry.payload as CommandPayload).path.split('/');
  const subject = segments.flatMap((segment) => subjectsBySegment[segment] ?? []).pop();

  return (
    <Card title={joinDetails(subject, formatDateTime(entry.createdAt))}>
      {typedText !== '' && <Text selectable>{typedText}</Text>}
      <Text size="label" tone="bad">
        {entry.refusal?.message}
      </Text>
      <Row align="stretch">
        <Button
          fills
          isCompact
          label={t('common.discard.confirm')}
          onPress={() => outbox.discard(entry.id)}
        />
        {typedText !== '' && (
          <Button fills isCompact label={t('common.copy')} onPress={() => copyText(typedText)} />
        )}
        <Button
          fills
          isCompact
          variant="primary"
          label={t('common.tryAgain')}
          onPress={() => outbox.retry(entry.id)}
        />
      </Row>
    </Card>
  );
}

export function UnsavedChangesScreen() {
  const { t } = useTranslation();
  const entries = useOutboxEntries().filter(
    ({ transport, status }) => transport === COMMAND_TRANSPORT && status === 'refused',
  );
  return (
    <Screen scrolls={false} footer={<BottomBar title={t('common.unsaved.title')} />}>
      <List
        items={entries}
        getKey={({ id }) => id}
        renderItem={(entry) => <RefusedChange entry={entry} />}
        header={
          entries.length > 0 && (
            <HeaderCard title={t('common.unsaved.title')} subtitle={t('common.unsaved.subtitle')} />
          )
        }
        empty={<EmptyState icon="check" title={t('common.unsaved.empty')} />}
      />
    </Screen>
  );
}
