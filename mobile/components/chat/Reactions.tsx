import type { Message } from '@daycomb/core/chat';
import { groupBy } from '@daycomb/core/collections';
import { Text } from '../common/Text';

type Props = Pick<Message, 'reactions'>;

export function Reactions({ reactions }: Props) {
  const groups = [...groupBy(Object.values(reactions), (emoji) => emoji)];
  return groups.map(([emoji, { length }]) => (
    <Text key={emoji} size="caption">{`${emoji} ${length}`}</Text>
  ));
}
