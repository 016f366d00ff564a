import { isTodoOverdue, updateTodoList, type Todo, type TodoList } from '@daycomb/core/todos';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { joinDetails } from '@/stores/format';
import { runCommand } from '@/stores/records';
import { Button } from '../common/Button';
import { HeaderCard } from '../ui/HeaderCard';

type Props = { list: TodoList; openTodos: Todo[] };

export const TodoListHeader = memo(function TodoListHeader({ list, openTodos }: Props) {
  const { t } = useTranslation();
  const today = useClock((clock) => clock.today);
  const overdueCount = openTodos.filter((todo) => isTodoOverdue(todo, today)).length;

  function toggleSort() {
    const nextSort = list.sortBy === 'dueDate' ? 'priority' : 'dueDate';
    runCommand(updateTodoList, { id: list.id, sortBy: nextSort });
  }

  const summary = joinDetails(
    t('lists.todos.openCount', { count: openTodos.length }),
    overdueCount > 0 && t('lists.todos.overdueCount', { count: overdueCount }),
  );
  const sortLabel = t(`lists.todos.sortBy.${list.sortBy}`);
  return (
    <HeaderCard
      isPinned
      title={list.name}
      subtitle={summary}
      accessory={<Button isCompact icon="sort" label={sortLabel} onPress={toggleSort} />}
    />
  );
});
