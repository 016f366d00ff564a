import type { LocalDateTime } from '@daycomb/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '@/stores/textScale';
import { Row } from '../common/Layout';
import { DateTimeButton } from './DateTimeButton';
import { FieldRow, type FieldProps } from './FieldRow';

export function DateAndTimeRow({ label, value, onChange, error }: FieldProps<LocalDateTime>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const date = value.slice(0, 10);
  const time = value.slice(11, 16);
  return (
    <FieldRow label={label} error={error}>
      <DateTimeButton
        mode="date"
        label={t('common.dateOf', { label })}
        value={date}
        onChange={(newDate) => onChange(`${newDate}T${time}:00`)}
      />
      <Row align="stretch" style={isLargeText ? styles.wideTime : styles.time}>
        <DateTimeButton
          mode="time"
          label={t('common.timeOf', { label })}
          value={time}
          onChange={(newTime) => onChange(`${date}T${newTime}:00`)}
        />
      </Row>
    </FieldRow>
  );
}

const styles = StyleSheet.create({ time: { width: '25%' }, wideTime: { width: '38%' } });
