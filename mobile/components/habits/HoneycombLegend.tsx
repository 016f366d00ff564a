import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { DayMark } from './DayMarks';

const STATUSES = ['met', 'missed', 'skipped', 'unscheduled'] as const;

export function HoneycombLegend() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap={INSET} wraps style={styles.legend}>
      {STATUSES.map((status) => (
        <Row key={status}>
          <DayMark size={16} day={{ status, count: 0, target: 1 }} />
          <Text size="caption" tone="secondary">
            {t(`lists.habits.status.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { justifyContent: 'center' } });
