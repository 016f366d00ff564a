import {
  documentKind,
  matchesStatus,
  type BusinessDocument,
  type DocumentKind,
} from '@daycomb/core/documents';
import type { RecordReader } from '@daycomb/core/records';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentFilter } from '@/stores/documents/filters';
import { getClientName, sortNewestFirst, useBusinessToday } from '@/stores/documents/selectors';
import { useListSearch } from '@/stores/listSearch';
import { useRecords } from '@/stores/records';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { NoMatches } from '../ui/NoMatches';
import { DocumentRow } from './DocumentRow';

type Props = {
  businessId: string;
  kind: DocumentKind;
  query: string;
  filter: DocumentFilter;
  /** Scrolls with the rows. */
  header?: ReactNode;
};

function getSearchText(document: BusinessDocument, records: RecordReader): string {
  const descriptions = document.lines.map(({ description }) => description);
  return [document.number, getClientName(records, document), ...descriptions].join(' ');
}

function renderDocument(document: BusinessDocument) {
  return <DocumentRow document={document} />;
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
  const filteredDocuments = useMemo(
    () =>
      documents.filter((document) => filter === 'all' || matchesStatus(document, filter, today)),
    [documents, filter, today],
  );
  const listSearchedDocuments = useCallback(() => filteredDocuments, [filteredDocuments]);
  const matches = useListSearch(listSearchedDocuments, getSearchText, query);

  return (
    <List
      items={matches ?? filteredDocuments}
      query={query}
      getKey={({ id }) => id}
      renderItem={renderDocument}
      header={header}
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
