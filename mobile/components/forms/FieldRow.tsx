import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, INSET, ROW_HEIGHT } from '@/constants/theme';
import { useIsLargeText } from '@/stores/textScale';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

/** The props that every form row shares. `Field` supplies the last three. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): unknown;
  error?: string;
}

type Props = { label: string; error?: string; children: ReactNode };

export function FieldError({ error }: Pick<Props, 'error'>) {
  if (!error) return null;
  return (
    <Text role="alert" size="caption" tone="bad" align="right">
      {error}
    </Text>
  );
}

/** A label cell beside an input cell, with the error beneath. Large text moves the label above. */
export function FieldRow({ label, error, children }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <Column>
      {isLargeText && (
        <Text size="caption" tone="secondary" style={styles.labelAbove}>
          {label}
        </Text>
      )}
      <Row align="stretch" style={styles.row}>
        {!isLargeText && (
          <Card fill="cell" style={styles.labelCell}>
            <Text size="label">{label}</Text>
          </Card>
        )}
        {children}
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT },
  labelCell: { width: '35%', justifyContent: 'center', paddingVertical: GAP, paddingRight: 2 },
  labelAbove: { marginTop: GAP, paddingHorizontal: INSET },
});
