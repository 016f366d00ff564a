import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '@/services/interfaces/travel';
import { usePalette } from '@/stores/theme';

const SIDE_STREETS =
  'M0 34L400 10M0 150L400 128M52 0L70 180M128 0L140 180M276 0L284 180M344 0L360 180M60 70L132 64M280 104L400 96M136 122L208 118';
const MAIN_ROADS = 'M0 104L200 90L400 56M194 0L200 90L214 180';
const RIVER = 'M-10 168C70 120 110 190 220 156S340 170 410 140';

/** Maps the range of `values` to 20-80%. */
function toPercentage(value: number, values: number[]): `${number}%` {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return `${span === 0 ? 50 : 20 + (60 * (value - minimum)) / span}%`;
}

/** Stands in for Mapbox: the markers in their relative positions, over invented streets. */
export function SketchMap({ markers }: MapViewProps) {
  const palette = usePalette();
  const eastings = markers.map(({ lng }) => lng);
  const southings = markers.map(({ lat }) => -lat);
  return (
    <View style={StyleSheet.absoluteFill}>
      <svg
        width="100%"
        height="100%"
        viewBox="0 0 400 180"
        preserveAspectRatio="xMidYMid slice"
        fill="none"
        aria-hidden
      >
        <path d={RIVER} stroke={palette.cell} strokeWidth={14} />
        <path d={SIDE_STREETS} stroke={palette.page[0]} strokeWidth={2} />
        <path d={MAIN_ROADS} stroke={palette.page[0]} strokeWidth={6} />
      </svg>
      {markers.map(({ lat, lng, content }, index) => (
        <View
          key={index}
          style={[
            styles.marker,
            { left: toPercentage(lng, eastings), top: toPercentage(-lat, southings) },
          ]}
        >
          {content}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
