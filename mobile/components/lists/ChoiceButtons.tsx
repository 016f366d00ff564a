import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

type Props = {
  label: string;
  choices: { label: string; isSelected: boolean; onPress(): unknown }[];
};

/** One-tap choices for the common values of a field. */
export function ChoiceButtons({ label, choices }: Props) {
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" wraps>
      {choices.map(({ isSelected, ...choice }, index) => (
        <Button
          key={index}
          isCompact
          role="radio"
          aria-checked={isSelected}
          variant={isSelected ? 'primary' : 'plain'}
          style={styles.choice}
          {...choice}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
