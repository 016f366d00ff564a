import { Image } from 'expo-image';
import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FADE_DURATION_MS, RADIUS } from '@/constants/theme';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;

export interface ZoomHandle {
  toggleZoom(): void;
}

type Props = { ref: Ref<ZoomHandle>; uri: string; label: string };

/** Keeps the scaled image's edge from moving inside the frame. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ ref, uri, label }: Props) {
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function toggleZoom() {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE, { duration: FADE_DURATION_MS }));
  }
  useImperativeHandle(ref, () => ({ toggleZoom }));

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    }),
    Gesture.Tap().numberOfTaps(2).onStart(toggleZoom),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
        <Animated.View style={[styles.image, transformStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADIUS, overflow: 'hidden' },
  image: { flex: 1 },
});
