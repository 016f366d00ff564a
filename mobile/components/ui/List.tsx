import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/theme';

/** Points rendered beyond each edge of a list. FlashList's own default varies by platform. */
export const DRAW_DISTANCE = 250;

// FlashList would keep the old first row in view, hiding a row added above it.
const SCROLL_ANCHORING = { disabled: true };

type Props<Item> = Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> & {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  empty: ReactNode;
};

function Separator() {
  return <View style={styles.separator} />;
}

/** A recycling list that fills a `Screen` whose `scrolls` is false. */
export function List<Item>({ items, getKey, renderItem, header, empty, ...props }: Props<Item>) {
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
      data={items}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, gap: GAP },
  header: { gap: GAP, marginBottom: GAP },
  separator: { height: GAP },
});
