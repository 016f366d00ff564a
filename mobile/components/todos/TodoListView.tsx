import { sortBy } from '@daycomb/core/collections';
import type { RecordReader } from '@daycomb/core/records';
import { sortTodos, todoKind, type Todo, type TodoList } from '@daycomb/core/todos';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { runAction } from '@/stores/feedback';
import { useListSearch } from '@/stores/listSearch';
import { useRecords } from '@/stores/records';
import { addTodo, confirmClearDone } from '@/stores/todos/actions';
import { setTodoDraft, useTodoDraft } from '@/stores/todos/draft';
import { Button } from '../common/Button';
import { Input } from '../common/Input';
import { Row } from '../common/Layout';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { TodoListHeader } from './TodoListHeader';
import { TodoRow } from './TodoRow';

/** The row between the open and the finished to-dos. */
const DONE_TOGGLE = 'doneToggle';
type ListItem = Todo | typeof DONE_TOGGLE;

function partitionTodos(records: RecordReader, list: TodoList) {
  const todos = records.listBy(todoKind, 'listId', list.id);
  const openTodos = todos.filter(({ done }) => !done);
  return { open: sortTodos(openTodos, list.sortBy), done: todos.filter(({ done }) => done) };
}

function getSearchText({ title }: Todo): string {
  return title;
}

type Props = { list: TodoList };

export function TodoListView({ list }: Props) {
  const { t } = useTranslation();
  const today = useClock((clock) => clock.today);
  const { text } = useTodoDraft();
  const query = text.trim();
  const [isDoneShown, setIsDoneShown] = useState(false);
  const { open, done } = useRecords(
    useCallback((records) => partitionTodos(records, list), [list]),
  );

  const listTodos = useCallback(() => [...open, ...done], [open, done]);
  const matches = useListSearch(listTodos, getSearchText, query);
  const items = useMemo((): readonly ListItem[] => {
    if (done.length === 0) return open;
    const shownDone = isDoneShown ? sortBy(done, ({ doneAt }) => doneAt ?? '').reverse() : [];
    return [...open, DONE_TOGGLE, ...shownDone];
  }, [open, done, isDoneShown]);

  function addTypedTodo() {
    if (text.trim() !== '') addTodo({ title: text, listId: list.id });
  }

  function renderItem(item: ListItem) {
    if (item !== DONE_TOGGLE) return <TodoRow todo={item} today={today} />;
    return (
      <Row align="stretch">
        <Button
          isCompact
          fills
          aria-expanded={isDoneShown}
          icon={isDoneShown ? 'chevronDown' : 'chevronRight'}
          label={t('lists.todos.doneWithCount', { count: done.length })}
          onPress={() => setIsDoneShown(!isDoneShown)}
        />
        {isDoneShown && (
          <Button
            isCompact
            variant="destructive"
            label={t('lists.todos.clearDone')}
            onPress={() => confirmClearDone(list.id, done)}
          />
        )}
      </Row>
    );
  }

  return (
    <>
      <TodoListHeader list={list} openTodos={open} />
      <List
        items={matches ?? items}
        query={query}
        getKey={(item) => (item === DONE_TOGGLE ? item : item.id)}
        getItemType={(item) => (item === DONE_TOGGLE ? item : 'todo')}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={query ? 'plus' : 'list'}
            title={t(query ? 'lists.todos.noMatchTitle' : 'lists.todos.emptyTitle')}
            message={t(query ? 'lists.todos.noMatchMessage' : 'lists.todos.emptyMessage')}
          />
        }
      />
      <Row align="stretch">
        <Input
          fills
          label={t('lists.todos.addOrSearch')}
          placeholder={t('lists.todos.addOrSearch')}
          value={text}
          onChangeText={setTodoDraft}
          enterKeyHint="done"
          submitBehavior={text ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => runAction(addTypedTodo)}
        />
        {text.trim() !== '' && (
          <Button variant="primary" label={t('common.add')} onPress={addTypedTodo} />
        )}
      </Row>
    </>
  );
}
