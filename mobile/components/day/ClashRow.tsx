import type { Clash } from '@daycomb/core/day';
import { formatClash } from '@/stores/day/format';
import { joinDetails } from '@/stores/format';
import { ListRow } from '../ui/ListRow';

type Props = { clash: Clash; dateText?: string; onPress?(): unknown };

export function ClashRow({ clash, dateText, onPress }: Props) {
  const { title, detail } = formatClash(clash);
  return (
    <ListRow
      icon="warning"
      tone="bad"
      title={title}
      subtitle={joinDetails(dateText, detail)}
      onPress={onPress}
    />
  );
}
