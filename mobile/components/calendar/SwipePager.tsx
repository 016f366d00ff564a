import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FADE_DURATION_MS } from '@/constants/theme';

const ACTIVATION_DISTANCE = 15;
const PAGE_TURN_DISTANCE = 60;
const FULL_FADE_DISTANCE = 400;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;

type Props = { onTurnPage(direction: 1 | -1): void; children: ReactNode };

/** Only the current page is rendered: it follows the finger, and the next one slides in. */
export function SwipePager({ onTurnPage, children }: Props) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / FULL_FADE_DISTANCE,
    transform: [{ translateX: offset.get() }],
  }));

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (isCompleted && Math.abs(distance) > PAGE_TURN_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        scheduleOnRN(onTurnPage, direction);
        offset.set(direction * FULL_FADE_DISTANCE);
      }
      offset.set(withTiming(0, { duration: FADE_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.page, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
