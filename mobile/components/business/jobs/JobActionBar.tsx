import { isOpenStatus, type Job } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { BottomBar } from '@/components/ui/BottomBar';
import {
  chooseJobStatus,
  completeJob,
  confirmJobDeletion,
  listAllowedStatuses,
  setJobStatus,
} from '@/stores/business/jobs';
import { openEditor } from '@/stores/business/membership';
import { showMenu } from '@/stores/dialog';

type Props = { job: Job; isAdmin: boolean };

export function JobActionBar({ job, isAdmin }: Props) {
  const { t } = useTranslation();
  const { id, businessId } = job;
  const allowedStatuses = listAllowedStatuses(job, isAdmin);
  if (allowedStatuses.length === 0) return <BottomBar title={t('business.jobs.job')} />;

  function showJobMenu() {
    return showMenu(job.title, [
      isAdmin && {
        icon: 'edit',
        label: t('common.edit'),
        onPress: () => openEditor(businessId, 'JobEditor', { businessId, id }),
      },
      {
        icon: 'flag',
        label: t('business.jobs.changeStatus'),
        onPress: () => chooseJobStatus(job, allowedStatuses),
      },
      isAdmin && {
        icon: 'copy',
        label: t('business.jobs.duplicate'),
        onPress: () => openEditor(businessId, 'JobEditor', { businessId, duplicateOfId: id }),
      },
      isAdmin && {
        icon: 'trash',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => confirmJobDeletion(job),
      },
    ]);
  }

  return (
    <BottomBar>
      {isOpenStatus(job.status) ? (
        <Button fills label={t('business.jobs.complete')} onPress={() => completeJob(job)} />
      ) : (
        <Button
          fills
          label={t('business.jobs.reopen')}
          onPress={() =>
            setJobStatus(job, job.status === 'completed' ? 'in_progress' : 'scheduled')
          }
        />
      )}
      <IconButton icon="more" label={t('common.more')} onPress={showJobMenu} />
    </BottomBar>
  );
}
