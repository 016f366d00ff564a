import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/theme';

/** Points rendered beyond each edge of a list. FlashList's own default varies by platform. */
export const DRAW_DISTANCE = 250;

/** A keystroke can replace every row, so search results get these limits until they are scrolled. */
const UNSCROLLED_RESULT_LIMITS = { drawDistance: 20, itemCount: 100 };
/** FlashList also renders the rows of its recycling pool again when `items` change. */
const MAX_POOLED_ROW_COUNT = 2;

// FlashList would keep the old first row in view, hiding a row added above it.
const SCROLL_ANCHORING = { disabled: true };

type Props<Item> = Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> & {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** The search text that selected `items`. A change scrolls to the top. */
  query?: string;
  /** Scrolls with the rows. */
  header?: ReactNode;
  empty: ReactNode;
};

function Separator() {
  return <View style={styles.separator} />;
}

/** A recycling list that fills a `Screen` whose `scrolls` is false. */
export function List<Item>(props: Props<Item>) {
  const { items, getKey, renderItem, query, header, empty, ...listProps } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const [search, setSearch] = useState({ query, isLimited: false });
  if (query !== search.query) setSearch({ query, isLimited: true });
  const { isLimited } = search;

  const data = useMemo(
    () => (isLimited ? items.slice(0, UNSCROLLED_RESULT_LIMITS.itemCount) : items),
    [isLimited, items],
  );
  const renderRow = useCallback<ListRenderItem<Item>>(({ item }) => renderItem(item), [renderItem]);

  useLayoutEffect(() => {
    const list = listRef.current;
    if (list?.getAbsoluteLastScrollOffset()) list.scrollToTop({ animated: false });
  }, [query]);

  function removeLimitsIfScrolled(scrollOffset: number) {
    if (isLimited && scrollOffset > 0) setSearch({ query, isLimited: false });
  }

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
        {header}
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={data}
      drawDistance={isLimited ? UNSCROLLED_RESULT_LIMITS.drawDistance : DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      keyExtractor={getKey}
      renderItem={renderRow}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onScroll={({ nativeEvent }) => removeLimitsIfScrolled(nativeEvent.contentOffset.y)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, gap: GAP },
  header: { gap: GAP, marginBottom: GAP },
  separator: { height: GAP },
});
