import { listTodoLists } from '@daycomb/core/todos';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Layout';
import { TodoListView } from '@/components/todos/TodoListView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { selectTodoList, useSelectedTodoList } from '@/stores/todos/selectedList';

export function TodosSegment() {
  const { t } = useTranslation();
  const lists = useRecords(listTodoLists);
  const { listId } = useSelectedTodoList();
  const list = lists.find(({ id }) => id === listId) ?? lists[0];

  // Every account has a list, so there is none only until the first pull.
  if (!list) {
    const action = {
      label: t('lists.todos.lists.new'),
      onPress: () => openScreen('TodoListEditor'),
    };
    return <EmptyState icon="list" title={t('lists.todos.emptyTitle')} action={action} />;
  }
  return (
    <>
      <TodoListView key={list.id} list={list} />
      <Row align="stretch">
        <Segments
          fills
          options={lists.map(({ id, name }) => ({ value: id, label: name }))}
          value={list.id}
          onChange={selectTodoList}
        />
        <IconButton
          isCompact
          icon="edit"
          iconSize={20}
          label={t('lists.todos.lists.manage')}
          onPress={() => openScreen('TodoLists')}
        />
      </Row>
    </>
  );
}
