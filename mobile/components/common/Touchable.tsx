import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, type Fill } from '@/constants/theme';
import { runAction } from '@/stores/feedback';
import { usePalette } from '@/stores/theme';
import { getFillStyle, getOutlineStyle } from './memoizeStyle';

export type TouchableProps = Omit<
  PressableProps,
  'onPress' | 'onLongPress' | 'style' | 'children'
> & {
  /** An error is shown to the user. While a returned promise is pending, presses are ignored. */
  onPress(): unknown;
  onLongPress?(): unknown;
  isOutlined?: boolean;
  fill?: Fill;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of everything that can be pressed. */
export function Touchable({
  onPress,
  onLongPress,
  isOutlined,
  fill,
  style,
  ...props
}: TouchableProps) {
  const palette = usePalette();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    if (isBusy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setIsBusy(true);
    await result.finally(() => setIsBusy(false));
  }

  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      onPress={() => runAction(handlePress)}
      onLongPress={onLongPress && (() => runAction(onLongPress))}
      style={({ pressed }) => [
        styles.touchable,
        isOutlined && getOutlineStyle(palette.outline),
        fill && getFillStyle(palette[fill]),
        style,
        (pressed || isBusy || props.disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchable: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    borderRadius: RADIUS,
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.5 },
});
