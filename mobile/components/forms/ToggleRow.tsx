import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/stores/theme';
import { ListRow } from '../ui/ListRow';

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): unknown;
};

export function ToggleRow({ label, description, value, onChange }: Props) {
  const { outline } = usePalette();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      isOutlined={false}
      fill="cell"
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { borderColor: outline }]}>
          <View
            style={[styles.thumb, value ? styles.on : styles.off, { backgroundColor: outline }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 56, padding: 2, borderWidth: 1, borderRadius: RADIUS },
  thumb: { width: 24, height: 24, borderRadius: 3 },
  on: { alignSelf: 'flex-end' },
  off: { opacity: 0.35 },
});
