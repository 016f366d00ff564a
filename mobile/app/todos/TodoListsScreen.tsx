import type { RecordReader } from '@daycomb/core/records';
import { listTodoLists, reorderTodoLists, todoKind } from '@daycomb/core/todos';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Layout';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { openScreen } from '@/stores/navigation';
import { runCommand, useRecords } from '@/stores/records';

function selectListSummaries(records: RecordReader) {
  return listTodoLists(records).map(({ id, name }, index) => {
    const openCount = records.listBy(todoKind, 'listId', id).filter(({ done }) => !done).length;
    return { id, name, index, openCount };
  });
}

export function TodoListsScreen() {
  const { t } = useTranslation();
  const lists = useRecords(selectListSummaries);

  function moveList(listId: string, targetIndex: number) {
    const ids = lists.map(({ id }) => id).filter((id) => id !== listId);
    ids.splice(targetIndex, 0, listId);
    runCommand(reorderTodoLists, { ids });
  }

  function renderList({ id, name, index, openCount }: (typeof lists)[number]) {
    return (
      <Row align="stretch">
        <ListRow
          title={name}
          subtitle={t('lists.todos.openCount', { count: openCount })}
          onPress={() => openScreen('TodoListEditor', { id })}
          style={styles.list}
        />
        <IconButton
          isCompact
          icon="arrowUp"
          label={t('lists.todos.lists.moveUp', { name })}
          disabled={index === 0}
          onPress={() => moveList(id, index - 1)}
        />
        <IconButton
          isCompact
          icon="arrowDown"
          label={t('lists.todos.lists.moveDown', { name })}
          disabled={index === lists.length - 1}
          onPress={() => moveList(id, index + 1)}
        />
      </Row>
    );
  }

  const footer = (
    <BottomBar title={t('lists.todos.lists.manage')}>
      <IconButton
        variant="primary"
        icon="plus"
        label={t('lists.todos.lists.new')}
        onPress={() => openScreen('TodoListEditor')}
      />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <HeaderCard title={t('lists.todos.lists.title')} subtitle={t('lists.todos.lists.hint')} />
      <List items={lists} getKey={({ id }) => id} renderItem={renderList} empty={null} />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
