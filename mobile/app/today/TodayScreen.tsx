import { getWeekday } from '@daycomb/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QuickAddSheet } from '@/components/capture/QuickAddSheet';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { OrderedComponents } from '@/components/ui/OrderedComponents';
import { Screen } from '@/components/ui/Screen';
import { BAR_HEIGHT } from '@/constants/theme';
import { updateQuickAdd } from '@/stores/capture/quickAdd';
import { useClock } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { openScreen } from '@/stores/navigation';

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();
  const today = useClock((clock) => clock.today);

  const footer = (
    <Row align="stretch" style={styles.footer}>
      <OrderedComponents select={(feature) => feature.todayBanners} />
      <IconButton
        variant="primary"
        icon="plus"
        label={t('today.add')}
        onPress={() => updateQuickAdd({ isOpen: true })}
        style={styles.add}
      />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <Card grows>
        <Row>
          <Column gap={0} fills>
            <Text size="caption" tone="secondary">
              {formatWeekday(getWeekday(today), 'long')}
            </Text>
            <Text role="heading" size="display">
              {formatDate(today, 'long')}
            </Text>
          </Column>
          <IconButton
            isCompact
            icon="search"
            label={t('common.search')}
            onPress={() => openScreen('Search')}
          />
          <IconButton
            isCompact
            icon="settings"
            label={t('today.settings')}
            onPress={() => openScreen('Settings')}
          />
        </Row>
        <OrderedComponents select={(feature) => feature.todayOverview} />
      </Card>
      <OrderedComponents select={(feature) => feature.todayCards} />
      <QuickAddSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: BAR_HEIGHT, justifyContent: 'flex-end' },
  add: { width: 75 },
});
