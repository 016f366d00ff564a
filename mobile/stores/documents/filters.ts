import type { DocumentKind, DocumentStatus } from '@daycomb/core/documents';
import { t } from 'i18next';

export type DocumentFilter = 'all' | DocumentStatus;

/** The first filter is the default. */
export const DOCUMENT_FILTERS: Record<DocumentKind, readonly DocumentFilter[]> = {
  quote: ['all', 'draft', 'sent', 'accepted', 'declined', 'expired', 'void'],
  invoice: ['all', 'draft', 'sent', 'partially_paid', 'overdue', 'paid', 'void'],
};

export function formatDocumentFilter(filter: DocumentFilter): string {
  return filter === 'all' ? t('documents.all') : t(`documents.status.${filter}`);
}
