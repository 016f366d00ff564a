import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

type Props<Item> = { items: Item[]; renderRow(item: Item): ReactElement };

/** The first rows of a list inside a card, and a button that adds a page of the rest. */
export function ExpandableRows<Item>({ items, renderRow }: Props<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          isCompact
          label={t('lists.showMore', { count: Math.min(hiddenCount, PAGE_SIZE) })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
