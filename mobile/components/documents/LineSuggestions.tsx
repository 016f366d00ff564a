import type { Business } from '@daycomb/core/business';
import {
  documentKind,
  listPastLines,
  suggestLines,
  type DocumentLine,
} from '@daycomb/core/documents';
import { useCallback } from 'react';
import { useMoneyFormatter } from '@/stores/money/format';
import { useRecords } from '@/stores/records';
import { Text } from '../common/Text';
import { ListRow } from '../ui/ListRow';

type Props = {
  business: Business;
  query: string;
  pricesIncludeTax: boolean;
  onSelect(line: DocumentLine): void;
};

/** Lines of the business's earlier documents that match what is being typed. */
export function LineSuggestions({ business, query, pricesIncludeTax, onSelect }: Props) {
  const { formatMoney } = useMoneyFormatter();
  const pastLines = useRecords(
    useCallback(
      (records) => listPastLines(records.listBy(documentKind, 'businessId', business.id)),
      [business.id],
    ),
  );
  return suggestLines(pastLines, query, pricesIncludeTax).map((line) => (
    <ListRow
      key={line.description}
      fill="solid"
      icon="clock"
      title={line.description}
      trailing={<Text size="label">{formatMoney(line.unitPrice, business.currency)}</Text>}
      onPress={() => onSelect(line)}
    />
  ));
}
