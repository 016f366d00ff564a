import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/stores/theme';

type Props = { children: ReactNode };

/**
 * Keeps the whole app above the keyboard. It is mounted once, because a `KeyboardAvoidingView`
 * ignores a keyboard that was open before it mounted.
 */
export function KeyboardFrame({ children }: Props) {
  // `Page` already pads by the bottom inset, which the keyboard covers.
  const { bottom } = useSafeAreaInsets();
  const [, backgroundColor] = usePalette().page;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.frame, { backgroundColor }]}
    >
      {/* An absolutely positioned overlay ignores the padding of its own parent. */}
      <View style={styles.frame}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
