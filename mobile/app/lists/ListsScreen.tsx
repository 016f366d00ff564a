import type { ReactElement } from 'react';
import { ListsBar } from '@/components/lists/ListsBar';
import { Screen } from '@/components/ui/Screen';
import { SegmentPages } from '@/components/ui/SegmentPages';
import { openNewCountdown } from '@/stores/countdowns/countdowns';
import { openNewHabit } from '@/stores/habits/actions';
import { useListsSegment, type ListsSegment } from '@/stores/lists/segment';
import { openScreen } from '@/stores/navigation';
import { useTodoDraft } from '@/stores/todos/draft';
import { useSelectedTodoList } from '@/stores/todos/selectedList';
import { CountdownsSegment } from '../countdowns/CountdownsSegment';
import { HabitsSegment } from '../habits/HabitsSegment';
import { TodosSegment } from '../todos/TodosSegment';

function openNewTodo(): void {
  const listId = useSelectedTodoList.getState().listId ?? undefined;
  openScreen('TodoEditor', { listId, title: useTodoDraft.getState().text });
}

const SEGMENTS: Record<ListsSegment, { content: ReactElement; onAdd(): void }> = {
  todos: { content: <TodosSegment />, onAdd: openNewTodo },
  habits: { content: <HabitsSegment />, onAdd: openNewHabit },
  countdowns: { content: <CountdownsSegment />, onAdd: openNewCountdown },
};

export function ListsScreen() {
  const { segment } = useListsSegment();
  const { onAdd } = SEGMENTS[segment];
  return (
    <Screen scrolls={false} footer={<ListsBar segment={segment} onAdd={onAdd} />}>
      <SegmentPages selectedName={segment} renderPage={(name) => SEGMENTS[name].content} />
    </Screen>
  );
}
