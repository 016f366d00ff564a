import { isTodoOverdue, listDueTodos } from '@daycomb/core/todos';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { EmptyTodayCard } from '../lists/EmptyTodayCard';
import { TodoRow } from './TodoRow';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 20;

export function TodayTodosCard() {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const today = useClock((clock) => clock.today);
  const todos = useRecords(useCallback((records) => listDueTodos(records, today), [today]));

  if (todos.length === 0) {
    return (
      <EmptyTodayCard
        title={t('lists.todos.dueToday')}
        message={t('lists.todos.noneDue')}
        addLabel={t('lists.add.todos')}
        onAdd={() => openScreen('TodoEditor', { dueDate: today })}
      />
    );
  }
  const overdueCount = todos.filter((todo) => isTodoOverdue(todo, today)).length;
  const nextPageSize = Math.min(todos.length - rowCount, ROWS_PER_PAGE);
  return (
    <Card
      title={t('lists.todos.dueToday')}
      summary={
        overdueCount > 0 ? t('lists.todos.overdueCount', { count: overdueCount }) : undefined
      }
    >
      <Column gap={0}>
        {todos.slice(0, rowCount).map((todo) => (
          <TodoRow key={todo.id} todo={todo} today={today} isOnToday />
        ))}
      </Column>
      {nextPageSize > 0 && (
        <Button
          isCompact
          label={t('lists.showMore', { count: nextPageSize })}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Card>
  );
}
