import type { ReactNode } from 'react';
import { useIsLargeText } from '@/stores/textScale';
import { Column, Row } from '../common/Layout';

type Props = { button: ReactNode; children: ReactNode };

/** A list row with a button beside it, or below it if the text is large. */
export function RowWithButton({ button, children }: Props) {
  return useIsLargeText() ? (
    <Column>
      {children}
      {button}
    </Column>
  ) : (
    <Row align="stretch">
      <Column fills>{children}</Column>
      {button}
    </Row>
  );
}
