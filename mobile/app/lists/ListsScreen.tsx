import type { ComponentType } from 'react';
import { ListsBar } from '@/components/lists/ListsBar';
import { Screen } from '@/components/ui/Screen';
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

const SEGMENTS: Record<ListsSegment, { Content: ComponentType; onAdd(): void }> = {
  todos: { Content: TodosSegment, onAdd: openNewTodo },
  habits: { Content: HabitsSegment, onAdd: openNewHabit },
  countdowns: { Content: CountdownsSegment, onAdd: openNewCountdown },
};

export function ListsScreen() {
  const { segment } = useListsSegment();
  const { Content, onAdd } = SEGMENTS[segment];
  return (
    <Screen scrolls={false} footer={<ListsBar segment={segment} onAdd={onAdd} />}>
      <Content />
    </Screen>
  );
}
