import { Camera, MapView, MarkerView, StyleURL } from '@rnmapbox/maps';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '@/services/interfaces/travel';
import { usePalette } from '@/stores/theme';

const STREET_ZOOM_LEVEL = 15;
const PADDING = { paddingTop: 30, paddingRight: 30, paddingBottom: 40, paddingLeft: 30 };

/** Gestures are off, because the map sits inside a scroll view. */
export function MapboxMap({ markers }: MapViewProps) {
  const { scheme } = usePalette();
  const longitudes = markers.map(({ lng }) => lng);
  const latitudes = markers.map(({ lat }) => lat);
  const bounds = {
    ne: [Math.max(...longitudes), Math.max(...latitudes)],
    sw: [Math.min(...longitudes), Math.min(...latitudes)],
  };
  const frame =
    markers.length === 1
      ? { centerCoordinate: bounds.ne, zoomLevel: STREET_ZOOM_LEVEL }
      : { bounds, padding: PADDING };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={scheme === 'dark' ? StyleURL.Dark : StyleURL.Light}
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      <Camera {...frame} maxZoomLevel={STREET_ZOOM_LEVEL} animationMode="none" />
      {markers.map(({ lat, lng, content }, index) => (
        <MarkerView key={index} coordinate={[lng, lat]} allowOverlap>
          {content}
        </MarkerView>
      ))}
    </MapView>
  );
}
