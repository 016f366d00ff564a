import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { openNewCountdown, useCountdowns } from '@/stores/countdowns/countdowns';
import { selectListsSegment } from '@/stores/lists/segment';
import { openTab } from '@/stores/navigation';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { EmptyTodayCard } from '../lists/EmptyTodayCard';
import { DaysRemaining } from './DaysRemaining';

const SHOWN_COUNT = 2;

function openCountdowns(): void {
  selectListsSegment('countdowns');
  openTab('Lists');
}

export function TodayCountdownsCard() {
  const { t } = useTranslation();
  const { active } = useCountdowns();

  if (active.length === 0) {
    return (
      <EmptyTodayCard
        title={t('lists.segments.countdowns')}
        message={t('lists.countdowns.emptyTitle')}
        addLabel={t('lists.add.countdowns')}
        onAdd={openNewCountdown}
      />
    );
  }
  return (
    <Row role="group" aria-label={t('lists.segments.countdowns')} align="stretch">
      {active.slice(0, SHOWN_COUNT).map((countdown) => (
        <Touchable key={countdown.id} fill="card" onPress={openCountdowns} style={styles.tile}>
          <DaysRemaining countdown={countdown} />
          <Text size="label">{countdown.title}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'flex-start', padding: INSET },
});
