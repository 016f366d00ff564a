import { createContext } from 'react';

/** Holds back the store updates of content that is mounted but off screen, until idle time. */
export class UpdateGate {
  isOffscreen = false;
  private readonly pendingUpdates = new Set<() => void>();

  setOffscreen(isOffscreen: boolean): void {
    this.isOffscreen = isOffscreen;
    if (!isOffscreen) this.flushUpdates();
  }

  runUpdate(update: () => void): void {
    if (!this.isOffscreen) return update();
    if (this.pendingUpdates.size === 0) requestIdleCallback(() => this.flushUpdates());
    this.pendingUpdates.add(update);
  }

  cancelUpdate(update: () => void): void {
    this.pendingUpdates.delete(update);
  }

  /** In one batch, so that a row never renders a record that its list is about to remove. */
  private flushUpdates(): void {
    const updates = [...this.pendingUpdates];
    this.pendingUpdates.clear();
    for (const update of updates) update();
  }
}

export const UpdateGateContext = createContext(new UpdateGate());
