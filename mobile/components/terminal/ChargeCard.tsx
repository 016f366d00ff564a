import type { ChargeState } from '@daycomb/core/terminal';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ChargeEmblem, type ChargeEmblemProps } from './ChargeEmblem';

const EMBLEMS: Record<ChargeState, ChargeEmblemProps> = {
  waiting: { icon: 'card', tone: 'text' },
  checking: { icon: 'hourglass', tone: 'warning' },
  approved: { icon: 'check', tone: 'good', isSolid: true },
  declined: { icon: 'close', tone: 'bad' },
  cancelled: { icon: 'block', tone: 'secondary' },
  not_charged: { icon: 'warning', tone: 'bad' },
};

type Props = { state: ChargeState; amountText: string; title: string; message: string };

export function ChargeCard({ state, amountText, title, message }: Props) {
  const emblem = EMBLEMS[state];
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card grows style={styles.card}>
      <ChargeEmblem {...emblem} />
      <Text size="display" align="center">
        {amountText}
      </Text>
      <Text role="heading" size="title" tone={emblem.tone} align="center">
        {title}
      </Text>
      <Text size="label" tone="secondary" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: INSET, padding: 2 * INSET },
});
