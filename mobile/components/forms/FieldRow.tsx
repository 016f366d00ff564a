import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, ROW_HEIGHT } from '@/constants/theme';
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

/** A label cell beside an input cell, with the field's error beneath. */
export function FieldRow({ label, error, children }: Props) {
  return (
    <Column>
      <Row align="stretch">
        <Card fill="cell" style={styles.label}>
          <Text size="label">{label}</Text>
        </Card>
        {children}
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { width: '35%', minHeight: ROW_HEIGHT, justifyContent: 'center', paddingVertical: GAP },
});
