import type { CalendarEntry } from '@daycomb/core/calendar';
import { getOrCreate } from '@daycomb/core/collections';
import { PixelRatio, StyleSheet, type ViewStyle } from 'react-native';
import { colorKit } from 'reanimated-color-picker';
import { getMarkColor, MAX_FONT_SCALES, type Palette } from '@/constants/theme';
import { openEntry } from '@/stores/calendar/navigation';
import { joinDetails } from '@/stores/format';
import { usePalette } from '@/stores/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const TINT_PERCENTAGE = 30;
const VERTICAL_INSET = 5;
const LINE_HEIGHTS = { tiny: 15, caption: 18 };

const tints = new Map<string, string>();

/** Opaque, so that the hour lines do not run through the text. */
function getTint(color: string, { inverse }: Palette): string {
  return getOrCreate(tints, color + inverse, () =>
    colorKit.blend(inverse, color, TINT_PERCENTAGE).hex(),
  );
}

type Props = {
  entry: CalendarEntry;
  /** When the entry happens, for screen readers. */
  periodLabel: string;
  /** A second line, for a tile as wide as the screen. */
  details?: string;
  frame: Pick<ViewStyle, 'top' | 'left' | 'width'> & { height: number };
};

/** An entry in the hour grid or the all-day row. */
export function EntryTile({ entry, periodLabel, details, frame }: Props) {
  const palette = usePalette();
  const color = getMarkColor(entry.color, palette);
  const size = details === undefined ? 'tiny' : 'caption';
  const lineHeight = LINE_HEIGHTS[size] * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALES.tiny);
  const lineCount = Math.max(1, Math.floor((frame.height - VERTICAL_INSET) / lineHeight));
  const showsDetails = Boolean(details) && lineCount > 1;
  return (
    <Touchable
      aria-label={joinDetails(entry.title, periodLabel, entry.label)}
      onPress={() => openEntry(entry)}
      style={[
        styles.tile,
        details !== undefined && styles.wide,
        frame,
        { borderTopColor: color, backgroundColor: getTint(color, palette) },
      ]}
    >
      <Text
        size={size}
        maxFontSizeMultiplier={MAX_FONT_SCALES.tiny}
        numberOfLines={showsDetails ? lineCount - 1 : lineCount}
      >
        {entry.title}
      </Text>
      {showsDetails && (
        <Text size="tiny" numberOfLines={1}>
          {details}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    minWidth: 0,
    minHeight: 0,
    justifyContent: 'flex-start',
    paddingTop: 2,
    paddingLeft: 2,
    borderTopWidth: 3,
    borderRadius: 3,
    overflow: 'hidden',
  },
  wide: { paddingLeft: 6, paddingRight: 6 },
});
