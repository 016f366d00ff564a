import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/iconPaths';
import { GAP, INSET } from '@/constants/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';

type Props = {
  label: string;
  text: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress(): unknown;
};

/** The input cell of a field whose value is chosen elsewhere, such as in a picker. */
export function ValueButton({ label, text, leading, icon, onPress }: Props) {
  return (
    <Touchable
      isOutlined
      fill="cell"
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={styles.button}
    >
      {leading}
      <Text size="label" fills numberOfLines={3}>
        {text}
      </Text>
      {icon && <Icon name={icon} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: INSET,
    paddingVertical: GAP,
  },
});
