import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export const LARGE_AVATAR_SIZE = 110;

type Props = { avatar: ReactNode; title: string; subtitle: string };

/** The overview card of a person or a group. It takes the spare height. */
export function AvatarCard({ avatar, title, subtitle }: Props) {
  return (
    <Card grows style={styles.card}>
      {avatar}
      <Text role="heading" size="title" align="center">
        {title}
      </Text>
      <Text size="caption" tone="secondary" align="center">
        {subtitle}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: INSET, padding: 2 * INSET },
});
