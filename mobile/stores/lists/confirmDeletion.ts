import { t } from 'i18next';
import { askConfirmation } from '../dialog';

export function confirmDeletion(name: string, message?: string): Promise<boolean> {
  return askConfirmation({
    title: t('lists.deleteQuestion', { name }),
    message,
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}
