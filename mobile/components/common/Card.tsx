import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP, INSET, RADIUS, type Fill } from '@/constants/theme';
import { usePalette } from '@/stores/theme';
import { Row } from './Layout';
import { getFillStyle } from './memoizeStyle';
import { Text } from './Text';

type Props = ViewProps & {
  title?: string;
  /** Shown opposite the title, such as "2 of 3". */
  summary?: string;
  fill?: Fill;
  /** Takes the spare height of the screen. */
  grows?: boolean;
};

/** A tinted area for what is only read. */
export function Card({ title, summary, fill = 'card', grows, style, children, ...props }: Props) {
  const fillStyle = getFillStyle(usePalette()[fill]);
  return (
    <View style={[styles.card, fillStyle, grows && styles.grows, style]} {...props}>
      {title !== undefined && (
        <Row>
          <Text role="heading" size="caption" tone="secondary" fills>
            {title}
          </Text>
          {summary !== undefined && (
            <Text size="caption" tone="secondary">
              {summary}
            </Text>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: INSET, gap: GAP },
  grows: { flexGrow: 1 },
});
