import {
  ROW_OUTCOMES,
  type ImportReport,
  type ReportedRow,
  type RowOutcome,
} from '@daycomb/core/transfer';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportResult } from '@/stores/transfer/fileImport';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { ImportOverview } from './ImportOverview';

const OUTCOME_ICONS = { skipped: 'warning', changed: 'edit', unchanged: 'check' } as const;

type ReportItem = { key: string; outcome: RowOutcome } & (
  { type: 'heading'; rowCount: number; listedCount: number } | { type: 'row'; row: ReportedRow }
);

type Props = { result: ImportResult };

function listReportItems({ rows, importedCount }: ImportReport): ReportItem[] {
  return ROW_OUTCOMES.flatMap((outcome): ReportItem[] => {
    const listedCount = rows[outcome].length;
    if (listedCount === 0) return [];
    const rowCount = outcome === 'unchanged' ? importedCount - rows.changed.length : listedCount;
    const rowItems = rows[outcome].map((row): ReportItem => ({
      type: 'row',
      key: String(row.rowNumber),
      outcome,
      row,
    }));
    return [{ type: 'heading', key: outcome, outcome, rowCount, listedCount }, ...rowItems];
  });
}

export function ImportReportList({ result }: Props) {
  const { t } = useTranslation();
  const items = useMemo(() => listReportItems(result.report), [result.report]);

  function renderItem(item: ReportItem) {
    if (item.type === 'heading') {
      const { outcome, rowCount, listedCount } = item;
      const summaryKey = listedCount < rowCount ? 'firstRows' : 'allRows';
      return (
        <Card
          title={t(`transfer.import.outcomes.${outcome}`)}
          summary={t(`transfer.import.${summaryKey}`, { rowCount, listedCount })}
        />
      );
    }
    const { rowNumber, title, detail } = item.row;
    return (
      <ListRow
        icon={OUTCOME_ICONS[item.outcome]}
        title={title || t('transfer.import.untitled')}
        subtitle={detail}
        trailing={
          <Text size="caption" tone="secondary">
            {t('transfer.import.rowNumber', { rowNumber })}
          </Text>
        }
      />
    );
  }

  return (
    <List
      // A new list starts at the top, where the overview shows that the import has finished.
      key={String(result.isPreview)}
      items={items}
      getKey={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      header={<ImportOverview result={result} grows={items.length === 0} />}
      empty={null}
    />
  );
}
