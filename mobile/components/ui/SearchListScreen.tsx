import { SearchIndex } from '@daycomb/core/text';
import { useMemo, useState, type ComponentProps } from 'react';
import { BottomBar } from './BottomBar';
import { HeaderCard } from './HeaderCard';
import { List } from './List';
import { NoMatches } from './NoMatches';
import { Screen } from './Screen';
import { SearchInput } from './SearchInput';

type Props<Item> = ComponentProps<typeof List<Item>> & { title: string; hint: string };

/** A list that is searched by each item's title and keywords. */
export function SearchListScreen<Item extends { title: string; keywords?: string }>(
  props: Props<Item>,
) {
  const { title, hint, items, empty, ...listProps } = props;
  const [query, setQuery] = useState('');
  const index = useMemo(
    () =>
      new SearchIndex(
        () => items,
        (item) => `${item.title} ${item.keywords ?? ''}`,
      ),
    [items],
  );
  const footer = (
    <BottomBar>
      <SearchInput value={query} onChangeText={setQuery} />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <List
        {...listProps}
        header={<HeaderCard title={title} subtitle={hint} />}
        items={index.findMatches(query)}
        query={query}
        empty={items.length > 0 ? <NoMatches /> : empty}
      />
    </Screen>
  );
}
