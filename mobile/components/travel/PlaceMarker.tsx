import { StyleSheet, View } from 'react-native';
import { Text } from '../common/Text';
import { Hexagon } from '../icons/Hexagon';
import { Icon } from '../icons/Icon';

type Props = {
  /** Pairs a marker on the map with a row of results. Without it the marker shows a pin. */
  number?: number;
};

export function PlaceMarker({ number }: Props) {
  return (
    <View aria-hidden>
      <Hexagon variant="solid" size={number === undefined ? 40 : 28} />
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {number === undefined ? (
          <Icon name="pin" size={20} tone="inverse" />
        ) : (
          <Text size="tiny" tone="inverse">
            {number}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
