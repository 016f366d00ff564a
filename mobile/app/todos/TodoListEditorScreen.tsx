import {
  createTodoList,
  deleteTodoList,
  listTodoLists,
  todoKind,
  todoListKind,
  updateTodoList,
  type TodoList,
} from '@daycomb/core/todos';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { confirmDeletion } from '@/stores/dialog';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { getRecords, runCommand, useRecord, useRecords } from '@/stores/records';
import { createId } from '@/stores/runtime';
import { selectTodoList } from '@/stores/todos/selectedList';

export function TodoListEditorScreen({ route: { params } }: ScreenProps<'TodoListEditor'>) {
  const { t } = useTranslation();
  const list = useRecord(todoListKind, params?.id);
  const listCount = useRecords(listTodoLists).length;
  const form = useForm({ defaultValues: { name: list?.name ?? '' } });
  if (params && !list) return <MissingRecordScreen />;

  function saveList({ name }: Pick<TodoList, 'name'>) {
    if (list) {
      runCommand(updateTodoList, { id: list.id, name });
    } else {
      const id = createId();
      runCommand(createTodoList, { id, name });
      selectTodoList(id);
    }
    goBack();
  }

  async function deleteList({ id, name }: TodoList) {
    const count = getRecords().listBy(todoKind, 'listId', id).length;
    const message = t('lists.todos.lists.deleteMessage', { count });
    if (!(await confirmDeletion(t('lists.deleteQuestion', { name }), message))) return;
    runCommand(deleteTodoList, { id });
    goBack();
  }

  const title = t(list ? 'lists.todos.lists.edit' : 'lists.todos.lists.new');
  const actions =
    list && listCount > 1
      ? [{ label: t('common.delete'), isDestructive: true, onPress: () => deleteList(list) }]
      : [];
  return (
    <FormScreen form={form} title={title} onSave={saveList} actions={actions}>
      <HeaderCard grows title={list?.name ?? title} subtitle={t('lists.todos.lists.editHint')} />
      <Field
        form={form}
        name="name"
        render={(field) => <TextRow label={t('lists.name')} autoFocus={!list} {...field} />}
      />
    </FormScreen>
  );
}
