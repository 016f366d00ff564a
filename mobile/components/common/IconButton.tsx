import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/iconPaths';
import { BAR_HEIGHT } from '@/constants/theme';
import { Icon } from '../icons/Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  iconSize?: number;
  variant?: 'plain' | 'primary';
  /** 44 points wide rather than 60. */
  isCompact?: boolean;
};

export function IconButton({ icon, label, iconSize, variant, isCompact, style, ...props }: Props) {
  return (
    <Touchable
      isOutlined
      aria-label={label}
      fill={variant === 'primary' ? 'solid' : undefined}
      style={[styles.button, !isCompact && styles.regular, style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  regular: { width: BAR_HEIGHT },
});
