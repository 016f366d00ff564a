import { useLayoutEffect, useState, type ReactNode } from 'react';
import { UpdateGate, UpdateGateContext } from '@/stores/updateGate';

type Props = { isOffscreen: boolean; children: ReactNode };

/** While `isOffscreen`, changed records reach `children` in idle time. It does not hide them. */
export function OffscreenBoundary({ isOffscreen, children }: Props) {
  const [gate] = useState(() => new UpdateGate());
  useLayoutEffect(() => gate.setOffscreen(isOffscreen), [gate, isOffscreen]);
  return <UpdateGateContext value={gate}>{children}</UpdateGateContext>;
}
