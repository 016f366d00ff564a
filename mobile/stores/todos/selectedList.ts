import { create } from 'zustand';

/** Null, or the id of a deleted list, means the first list. */
export const useSelectedTodoList = create<{ listId: string | null }>(() => ({ listId: null }));

export function selectTodoList(listId: string): void {
  useSelectedTodoList.setState({ listId });
}
