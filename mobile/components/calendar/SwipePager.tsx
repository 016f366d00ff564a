import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { PagerSlot, SLOT_COUNT } from './PagerSlot';

const ACTIVATION_DISTANCE = 15;
const PAGE_TURN_DISTANCE = 60;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const SLIDE_DURATION_MS = 200;

type Props<Page> = {
  /** The index of the current page. Adjacent pages have consecutive indexes. */
  pageIndex: number;
  /** The page at `pageOffset` from the current one. Pages are compared by identity. */
  getPage(pageOffset: number): Page;
  /** Must be stable. */
  renderPage(page: Page): ReactNode;
  onTurnPage(direction: 1 | -1): void;
};

/** Keeps the current page and both adjacent ones rendered, so that a turn only moves them. */
export function SwipePager<Page>({ pageIndex, getPage, renderPage, onTurnPage }: Props<Page>) {
  const width = useSharedValue(1);
  /** The page index in view, which is fractional during a swipe. */
  const position = useSharedValue(pageIndex);
  const targetIndex = useSharedValue(pageIndex);

  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      // After a swipe, `position` is already animating to `pageIndex`.
      if (targetIndex.get() === pageIndex) return;
      targetIndex.set(pageIndex);
      position.set(pageIndex);
    });
  }, [pageIndex, position, targetIndex]);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(targetIndex.get() - clamp(translationX / width.get(), -1, 1));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (isCompleted && Math.abs(distance) > PAGE_TURN_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        targetIndex.set(targetIndex.get() + direction);
        scheduleOnRN(onTurnPage, direction);
      }
      position.set(withTiming(targetIndex.get(), { duration: SLIDE_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        testID="pager"
        collapsable={false}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={styles.pager}
      >
        {Array.from({ length: SLOT_COUNT }, (_, slotIndex) => (
          <PagerSlot
            key={slotIndex}
            slotIndex={slotIndex}
            pageIndex={pageIndex}
            position={position}
            getPage={getPage}
            renderPage={renderPage}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
