import { deleteJobNote, jobNoteKind, type Job, type JobNote } from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/icons/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatMemberName } from '@/stores/business/format';
import { openEditor } from '@/stores/business/membership';
import { confirmDeletion, showMenu } from '@/stores/dialog';
import { copyText } from '@/stores/feedback';
import { joinDetails, useFormatter } from '@/stores/format';
import { runCommand, useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';

type Props = { job: Job; isAdmin: boolean };

export function JobNotesCard({ job: { id: jobId, businessId }, isAdmin }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const notes = useRecords((records) =>
    sortBy(records.listBy(jobNoteKind, 'jobId', jobId), ({ writtenAt }) => writtenAt).map(
      (note) => ({
        ...note,
        authorName: formatMemberName(records, businessId, note.authorId),
      }),
    ),
  );

  async function confirmNoteDeletion(id: string) {
    if (await confirmDeletion(t('business.notes.deleteTitle'))) runCommand(deleteJobNote, { id });
  }

  function showNoteMenu({ id, authorId, text }: JobNote) {
    const isAuthor = authorId === getSession().userId;
    return showMenu(t('business.notes.note'), [
      { icon: 'copy', label: t('common.copy'), onPress: () => copyText(text) },
      isAuthor && {
        icon: 'edit',
        label: t('common.edit'),
        onPress: () => openEditor(businessId, 'JobNoteEditor', { jobId, id }),
      },
      (isAuthor || isAdmin) && {
        icon: 'trash',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => confirmNoteDeletion(id),
      },
    ]);
  }

  return (
    <Card title={t('business.notes.title')}>
      {notes.map((note) => (
        <ListRow
          key={note.id}
          isOutlined={false}
          fill="cell"
          title={note.text}
          subtitle={joinDetails(note.authorName, formatDateTime(note.writtenAt))}
          trailing={<Icon name="more" size={20} />}
          onPress={() => showNoteMenu(note)}
        />
      ))}
      <Button
        isCompact
        icon="edit"
        label={t('business.notes.add')}
        onPress={() => openEditor(businessId, 'JobNoteEditor', { jobId })}
      />
    </Card>
  );
}
