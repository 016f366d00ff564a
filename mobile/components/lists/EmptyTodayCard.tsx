import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

type Props = { title: string; message: string; addLabel: string; onAdd(): unknown };

export function EmptyTodayCard({ title, message, addLabel, onAdd }: Props) {
  return (
    <Card style={styles.card}>
      <Column fills>
        <Text role="heading" size="caption" tone="secondary">
          {title}
        </Text>
        <Text size="label">{message}</Text>
      </Column>
      <IconButton isCompact icon="plus" iconSize={20} label={addLabel} onPress={onAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
