import {
  documentKind,
  matchesStatus,
  type BusinessDocument,
  type DocumentKind,
} from '@daycomb/core/documents';
import type { RecordReader } from '@daycomb/core/records';
import { createSearch } from '@daycomb/core/text';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentFilter } from '@/stores/documents/filters';
import { getClientName, sortNewestFirst, useBusinessToday } from '@/stores/documents/selectors';
import { useRecords } from '@/stores/records';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { NoMatches } from '../ui/NoMatches';
import { DocumentRow } from './DocumentRow';
import { OwedCard } from './OwedCard';

type Props = {
  businessId: string;
  kind: DocumentKind;
  query: string;
  filter: DocumentFilter;
  /** Scrolls with the rows. */
  header?: ReactNode;
};

function getSearchText(records: RecordReader, document: BusinessDocument): string {
  const descriptions = document.lines.map(({ description }) => description);
  return [document.number, getClientName(records, document), ...descriptions].join(' ');
}

/** A business's quotes or invoices, newest first. */
export function DocumentList({ businessId, kind, query, filter, header }: Props) {
  const { t } = useTranslation();
  const today = useBusinessToday(businessId);
  const documents = useRecords(
    useCallback(
      (records) =>
        sortNewestFirst(
          records
            .list(documentKind)
            .filter((document) => document.businessId === businessId && document.kind === kind),
        ),
      [businessId, kind],
    ),
  );
  const search = useRecords(
    useCallback(
      (records) =>
        createSearch(
          documents.filter(
            (document) => filter === 'all' || matchesStatus(document, filter, today),
          ),
          (document) => getSearchText(records, document),
        ),
      [documents, filter, today],
    ),
  );

  return (
    <List
      items={search(query)}
      getKey={({ id }) => id}
      renderItem={(document) => <DocumentRow document={document} />}
      header={
        <>
          {header}
          {kind === 'invoice' && !query && <OwedCard businessId={businessId} />}
        </>
      }
      empty={
        documents.length > 0 ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="document"
            title={t(`documents.empty.${kind}.title`)}
            message={t(`documents.empty.${kind}.message`)}
          />
        )
      }
    />
  );
}
