import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { FieldRow, type FieldProps } from './FieldRow';

type Props = FieldProps<number> & { min: number; max: number; text?: string };

/** A whole number, changed one at a time. `text` replaces the bare number. */
export function StepperRow({ label, value, onChange, error, min, max, text }: Props) {
  const { t } = useTranslation();
  return (
    <FieldRow label={label} error={error}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Card fill="cell" style={styles.value}>
        <Text size="label" align="center" aria-live="polite">
          {text ?? value}
        </Text>
      </Card>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, justifyContent: 'center', padding: 0 } });
