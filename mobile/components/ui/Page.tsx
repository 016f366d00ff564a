import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { usePalette } from '@/stores/theme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

type Props = { children: ReactNode };

/** The gradient, with its content clear of the system bars. The navigator adds it. */
export function Page({ children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top + GAP,
    paddingRight: right + GAP,
    paddingBottom: bottom + GAP,
    paddingLeft: left + GAP,
  };
  return (
    <LinearGradient
      colors={usePalette().page}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.page}
    >
      <View style={[styles.content, padding]}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
