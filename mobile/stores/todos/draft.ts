import { create } from 'zustand';

/** The text of the "Add or search" box. It outlives a switch of list or segment. */
export const useTodoDraft = create(() => ({ text: '' }));

export function setTodoDraft(text: string): void {
  useTodoDraft.setState({ text });
}
