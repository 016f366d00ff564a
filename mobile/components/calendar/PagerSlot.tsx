import { startTransition, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { GAP } from '@/constants/theme';
import { OffscreenBoundary } from '../common/OffscreenBoundary';

/** The previous, the current and the next page. A page's slot is its index modulo this count. */
export const SLOT_COUNT = 3;

/** The distance in pages from `position` to the nearest page that `slotIndex` can hold. */
function getSlotOffset(slotIndex: number, position: number): number {
  'worklet';
  const distance = slotIndex - position;
  return distance - SLOT_COUNT * Math.round(distance / SLOT_COUNT);
}

/** Follows `value` at once if `isUrgent`, and otherwise in idle time. Undefined until it first does. */
function useIdleValue<Value>(value: Value, isUrgent: boolean): Value | undefined {
  const [idleValue, setIdleValue] = useState(isUrgent ? value : undefined);
  const isStale = idleValue !== value;
  if (isStale && isUrgent) setIdleValue(value);

  useEffect(() => {
    if (!isStale) return;
    const handle = requestIdleCallback(() => startTransition(() => setIdleValue(value)));
    return () => cancelIdleCallback(handle);
  }, [isStale, value]);
  return idleValue;
}

type Props<Page> = {
  slotIndex: number;
  /** The index of the pager's current page. */
  pageIndex: number;
  position: SharedValue<number>;
  getPage(pageOffset: number): Page;
  renderPage(page: Page): ReactNode;
};

/** One of the recycled pages of a `SwipePager`. An adjacent page is rendered in idle time. */
export function PagerSlot<Page>({
  slotIndex,
  pageIndex,
  position,
  getPage,
  renderPage,
}: Props<Page>) {
  const pageOffset = getSlotOffset(slotIndex, pageIndex);
  const isCurrent = pageOffset === 0;
  const page = useIdleValue(getPage(pageOffset), isCurrent);
  const content = useMemo(() => page !== undefined && renderPage(page), [page, renderPage]);

  const animatedStyle = useAnimatedStyle(() => {
    const offset = getSlotOffset(slotIndex, position.get());
    return {
      transform: [{ translateX: `${100 * offset}%` }, { translateX: GAP * offset }],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View collapsable={false} aria-hidden={!isCurrent} style={styles.page}>
        <OffscreenBoundary isOffscreen={!isCurrent}>{content}</OffscreenBoundary>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
