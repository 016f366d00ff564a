import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/iconPaths';
import { GAP, INSET, MAX_CONTROL_FONT_SCALE, ROW_HEIGHT } from '@/constants/theme';
import { Icon } from '../icons/Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  /** `primary` is the screen's main action. */
  variant?: 'plain' | 'primary' | 'destructive';
  /** 44 points high rather than 55. */
  isCompact?: boolean;
  /** Shares the width of a `Row`. */
  fills?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'plain',
  isCompact,
  fills,
  style,
  ...props
}: Props) {
  const tone = variant === 'destructive' ? 'bad' : 'text';
  return (
    <Touchable
      isOutlined
      fill={variant === 'primary' ? 'solid' : undefined}
      style={[styles.button, !isCompact && styles.regular, fills && styles.fills, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text
        size={isCompact ? 'label' : 'body'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: INSET,
    paddingHorizontal: INSET,
    paddingVertical: GAP,
  },
  regular: { minHeight: ROW_HEIGHT, minWidth: 80 },
  fills: { flex: 1 },
});
