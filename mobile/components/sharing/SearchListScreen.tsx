import { searchItems } from '@daycomb/core/text';
import { useState, type ComponentProps } from 'react';
import { BottomBar } from '../ui/BottomBar';
import { HeaderCard } from '../ui/HeaderCard';
import { List } from '../ui/List';
import { NoMatches } from '../ui/NoMatches';
import { Screen } from '../ui/Screen';
import { SearchInput } from '../ui/SearchInput';

type Props<Item> = ComponentProps<typeof List<Item>> & { title: string; hint: string };

/** A list that is searched by each item's title. */
export function SearchListScreen<Item extends { title: string }>(props: Props<Item>) {
  const { title, hint, items, empty, ...listProps } = props;
  const [query, setQuery] = useState('');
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
        items={searchItems(items, query, (item) => item.title)}
        empty={items.length > 0 ? <NoMatches /> : empty}
      />
    </Screen>
  );
}
