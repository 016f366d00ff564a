import type { LocalDate } from '@daycomb/core/time';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useClock } from '@/stores/clock';
import { usePalette } from '@/stores/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

type Props = {
  date: LocalDate;
  /** Read by screen readers. */
  label: string;
  /** Shown above the day's number. */
  caption?: string;
  isSelected: boolean;
  /** For a day outside the month on show. */
  isMuted?: boolean;
  onPress(date: LocalDate): unknown;
  onLongPress?(): unknown;
  style?: StyleProp<ViewStyle>;
};

/** A day's number. Today is filled, and the selected day is outlined. */
export function DateCell({
  date,
  label,
  caption,
  isSelected,
  isMuted,
  onPress,
  onLongPress,
  style,
}: Props) {
  const { outline } = usePalette();
  const isToday = useClock((clock) => clock.today === date);
  const tone = isMuted ? 'secondary' : 'text';
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      fill={isSelected ? 'solid' : undefined}
      onPress={() => onPress(date)}
      onLongPress={onLongPress}
      style={[styles.cell, isSelected && { borderColor: outline }, style]}
    >
      {caption !== undefined && (
        <Text size="tiny" tone="secondary">
          {caption}
        </Text>
      )}
      <Text
        size={isMuted ? 'tiny' : 'label'}
        align="center"
        tone={isToday ? 'inverse' : tone}
        maxFontSizeMultiplier={1.3}
        style={[styles.number, isToday && { backgroundColor: outline }]}
      >
        {Number(date.slice(8))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  number: {
    minWidth: 28,
    lineHeight: 20,
    paddingTop: 3,
    paddingBottom: 1,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
