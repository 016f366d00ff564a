import type { ReactNode } from 'react';
import { Overlay } from './Overlay';
import { Page } from './Page';

type Props = { label: string; onDismiss(): void; children: ReactNode };

/**
 * A full screen above the navigator, for a picker that returns a value. Keep the state of a text
 * input inside `children`: props cross the portal a frame late, which would move the cursor.
 */
export function ModalScreen({ label, onDismiss, children }: Props) {
  return (
    <Overlay isFullScreen label={label} onDismiss={onDismiss}>
      <Page>{children}</Page>
    </Overlay>
  );
}
