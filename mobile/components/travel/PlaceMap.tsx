import type { Coordinates } from '@daycomb/core/travel';
import { StyleSheet } from 'react-native';
import { getServices } from '@/stores/runtime';
import { Card } from '../common/Card';
import { PlaceMarker } from './PlaceMarker';

type Props = {
  points: Coordinates[];
  isNumbered?: boolean;
  /** Takes the spare height of its parent. */
  grows?: boolean;
};

/** Renders nothing without points, or in a build that has no map. */
export function PlaceMap({ points, isNumbered, grows }: Props) {
  const { MapView } = getServices();
  if (!MapView || points.length === 0) return null;

  const markers = points.map(({ lat, lng }, index) => ({
    lat,
    lng,
    content: <PlaceMarker number={isNumbered ? index + 1 : undefined} />,
  }));
  return (
    <Card fill="cell" grows={grows} style={styles.map}>
      <MapView markers={markers} />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 140, overflow: 'hidden' },
});
