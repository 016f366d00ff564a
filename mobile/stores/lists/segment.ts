import { create } from 'zustand';

export const LISTS_SEGMENTS = ['todos', 'habits', 'countdowns'] as const;
export type ListsSegment = (typeof LISTS_SEGMENTS)[number];

export const useListsSegment = create<{ segment: ListsSegment }>(() => ({ segment: 'todos' }));

export function selectListsSegment(segment: ListsSegment): void {
  useListsSegment.setState({ segment });
}
