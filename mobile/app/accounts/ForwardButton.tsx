import { StyleSheet } from 'react-native';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Icon } from '@/components/icons/Icon';
import { BAR_HEIGHT } from '@/constants/theme';

type Props = { label: string; onPress(): unknown };

export function ForwardButton({ label, onPress }: Props) {
  return (
    <Touchable isOutlined onPress={onPress} style={styles.button}>
      <Text size="title" fills>
        {label}
      </Text>
      <Icon name="forward" size={44} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BAR_HEIGHT,
    paddingHorizontal: 15,
  },
});
