import { getDaysRemaining, type Countdown } from '@daycomb/core/countdowns';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

type Props = { countdown: Countdown };

/** The number of days, with the countdown's emoji opposite. */
export function DaysRemaining({ countdown }: Props) {
  const { t } = useTranslation();
  const count = useClock(({ now }) => getDaysRemaining(countdown, now));
  return (
    <Row align="baseline">
      <Text size="display">{count}</Text>
      <Text size="caption" tone="secondary" fills>
        {t('lists.countdowns.dayUnit', { count })}
      </Text>
      {countdown.emoji !== null && <Text size="title">{countdown.emoji}</Text>}
    </Row>
  );
}
