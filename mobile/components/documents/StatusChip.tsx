import type { DocumentStatus } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { Chip } from '../common/Chip';

export const STATUS_TONES: Record<DocumentStatus, Tone> = {
  draft: 'secondary',
  sent: 'text',
  accepted: 'good',
  declined: 'bad',
  expired: 'warning',
  partially_paid: 'warning',
  paid: 'good',
  overdue: 'bad',
  void: 'secondary',
};

type Props = { status: DocumentStatus };

export function StatusChip({ status }: Props) {
  const { t } = useTranslation();
  return <Chip label={t(`documents.status.${status}`)} tone={STATUS_TONES[status]} />;
}
