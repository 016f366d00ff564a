import type { Countdown } from '@daycomb/core/countdowns';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { formatCountdownTarget } from '@/stores/countdowns/countdowns';
import { openScreen } from '@/stores/navigation';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DaysRemaining } from './DaysRemaining';

type Props = { countdown: Countdown; isReadOnly: boolean };

export function CountdownPanel({ countdown, isReadOnly }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      isOutlined
      fill="card"
      onPress={() => openScreen('CountdownEditor', { id: countdown.id })}
      style={styles.panel}
    >
      <DaysRemaining countdown={countdown} />
      <Row align="flex-end">
        <Column gap={2} fills>
          <Text>{countdown.title}</Text>
          <Text size="caption" tone="secondary">
            {formatCountdownTarget(countdown)}
          </Text>
        </Column>
        {isReadOnly && <Chip label={t('lists.readOnly')} tone="warning" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ panel: { padding: INSET } });
