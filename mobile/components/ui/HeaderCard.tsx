import type { ReactNode } from 'react';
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
  children?: ReactNode;
};

/** The overview card at the top of a screen. */
export function HeaderCard({ title, subtitle, accessory, grows, children }: Props) {
  const isLargeText = useIsLargeText();
  const subtitleText = subtitle ? (
    <Text size="caption" tone="secondary">
      {subtitle}
    </Text>
  ) : null;
  return (
    <Card grows={grows}>
      <Row align="flex-start">
        <Column fills>
          <Text role="heading" size="title">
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
