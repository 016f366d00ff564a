import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/stores/theme';
import { getFillStyle } from './memoizeStyle';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

type Props = { count: number };

/** A count of new items. Renders nothing for zero. */
export function Badge({ count }: Props) {
  const { outline } = usePalette();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, getFillStyle(outline)]}>
      <Text size="tiny" tone="inverse" align="center">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 4, paddingVertical: 2, borderRadius: RADIUS },
});
