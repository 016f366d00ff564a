import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { Text } from './Text';

type Props = { label: string; tone?: Tone };

/** A short status, such as "High" or "In progress". */
export function Chip({ label, tone }: Props) {
  return (
    <Card fill="solid" style={styles.chip}>
      <Text size="caption" tone={tone} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { paddingVertical: 4, paddingHorizontal: 8, flexShrink: 1 },
});
