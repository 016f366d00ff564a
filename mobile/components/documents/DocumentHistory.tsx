import type { BusinessDocument } from '@daycomb/core/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortNewestFirst } from '@/stores/documents/selectors';
import { Button } from '../common/Button';
import { DocumentRow } from './DocumentRow';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

type Props = { documents: BusinessDocument[] };

/** The newest of one client's `documents`, with a button that shows older ones. */
export function DocumentHistory({ documents }: Props) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {sortNewestFirst(documents)
        .slice(0, rowCount)
        .map((document) => (
          <DocumentRow key={document.id} document={document} hidesClient />
        ))}
      {documents.length > rowCount && (
        <Button
          isCompact
          label={t('documents.history.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}
