import {
  listChecklistItems,
  updateChecklistItem,
  type ChecklistItem,
  type Job,
} from '@daycomb/core/business';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Hexagon } from '@/components/icons/Hexagon';
import { INSET } from '@/constants/theme';
import { openEditor } from '@/stores/business/membership';
import { playConfirmHaptic } from '@/stores/feedback';
import { runCommand, useRecords } from '@/stores/records';

function toggleChecklistItem({ id, done }: ChecklistItem): void {
  runCommand(updateChecklistItem, { id, done: !done });
  if (!done) playConfirmHaptic();
}

const ChecklistRow = memo(function ChecklistRow({ item }: { item: ChecklistItem }) {
  return (
    <Touchable role="checkbox" aria-checked={item.done} onPress={() => toggleChecklistItem(item)}>
      <Row gap={INSET}>
        <Hexagon variant={item.done ? 'solid' : 'outline'} />
        <Text size="label" fills>
          {item.text}
        </Text>
      </Row>
    </Touchable>
  );
});

type Props = { job: Job };

export function ChecklistCard({ job: { id: jobId, businessId } }: Props) {
  const { t } = useTranslation();
  const items = useRecords((records) => listChecklistItems(records, jobId));
  const counts = { doneCount: items.filter(({ done }) => done).length, totalCount: items.length };
  const isEmpty = items.length === 0;
  return (
    <Card
      title={t('business.checklist.title')}
      summary={isEmpty ? undefined : t('business.checklist.progress', counts)}
    >
      {!isEmpty && (
        <Column gap={0}>
          {items.map((item) => (
            <ChecklistRow key={item.id} item={item} />
          ))}
        </Column>
      )}
      <Button
        isCompact
        label={t(isEmpty ? 'business.checklist.add' : 'business.checklist.edit')}
        onPress={() => openEditor(businessId, 'Checklist', { jobId })}
      />
    </Card>
  );
}
