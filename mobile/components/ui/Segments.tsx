import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '@/constants/theme';
import { Button } from '../common/Button';

type Props<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): unknown;
  /** Takes the remaining width of a `Row`. */
  fills?: boolean;
};

/** A row of tabs. It scrolls sideways if the labels do not fit. */
export function Segments<Value extends string>({ options, value, onChange, fills }: Props<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={fills ? styles.fills : styles.fixed}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Button
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          variant={option.value === value ? 'primary' : 'plain'}
          isCompact
          label={option.label}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  fixed: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: GAP },
  segment: { flexGrow: 1, paddingHorizontal: 3 },
});
