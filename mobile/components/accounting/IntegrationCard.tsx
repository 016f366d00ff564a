import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, type Tone } from '@/constants/theme';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
import { HeaderCard } from '../ui/HeaderCard';

type Props = { title: string; status: string; tone?: Tone; summary: string; children?: ReactNode };

/** One service on the Integrations screen: its name, status and controls. */
export function IntegrationCard({ title, status, tone, summary, children }: Props) {
  return (
    <HeaderCard title={title} accessory={<Chip label={status} tone={tone} />}>
      <Text size="label" tone="secondary" style={styles.summary}>
        {summary}
      </Text>
      {children}
    </HeaderCard>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: GAP } });
