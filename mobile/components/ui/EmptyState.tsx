import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/iconPaths';
import { INSET } from '@/constants/theme';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Icon } from '../icons/Icon';

type Props = {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress(): unknown };
};

export function EmptyState({ icon, title, message, action }: Props) {
  return (
    <Column gap={INSET} align="center" style={styles.container}>
      <Icon name={icon} size={48} tone="secondary" />
      <Text align="center">{title}</Text>
      {message ? (
        <Text size="label" tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button isCompact {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 3 * INSET,
    paddingHorizontal: 2 * INSET,
  },
});
