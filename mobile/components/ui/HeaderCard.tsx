import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '@/stores/textScale';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

type Props = {
  title: string;
  subtitle?: string;
  /** A chip or a compact button, beside the title. */
  accessory?: ReactNode;
  /** Takes the spare height, which moves the rest of the screen down to the thumb. */
  grows?: boolean;
  /** For a card that does not scroll: truncates a title that would crowd out the content. */
  isPinned?: boolean;
  children?: ReactNode;
};

/** The overview card at the top of a screen. */
export function HeaderCard({ title, subtitle, accessory, grows, isPinned, children }: Props) {
  const isLargeText = useIsLargeText();
  const subtitleText = subtitle ? (
    <Text size="caption" tone="secondary">
      {subtitle}
    </Text>
  ) : null;
  return (
    <Card grows={grows}>
      <Row align="flex-start" wraps={isLargeText}>
        <Column fills={!isLargeText} style={styles.text}>
          <Text role="heading" size="title" numberOfLines={isPinned ? 2 : undefined}>
            {title}
          </Text>
          {!isLargeText && subtitleText}
        </Column>
        {accessory}
      </Row>
      {isLargeText && subtitleText}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, maxWidth: '100%' } });
