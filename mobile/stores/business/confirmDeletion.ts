import { t } from 'i18next';
import { askConfirmation } from '../dialog';

export function confirmDeletion(title: string, message?: string): Promise<boolean> {
  return askConfirmation({ title, message, confirmLabel: t('common.delete'), isDestructive: true });
}
