import { getChangedFields, requireRecord } from '@daycomb/core/records';
import {
  DEFAULT_TODO_FIELDS,
  listTodoLists,
  TODO_PRIORITIES,
  todoFieldSchemas,
  todoKind,
  updateTodo,
  type Todo,
  type TodoFields,
  type TodoList,
} from '@daycomb/core/todos';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { SelectRow } from '@/components/forms/SelectRow';
import { submitForm } from '@/components/forms/submitForm';
import { TextRow } from '@/components/forms/TextRow';
import { TodoScheduleFields } from '@/components/todos/TodoScheduleFields';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { SourceLinkRow } from '@/components/capture/SourceLinkRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { getRecords, runCommand, useRecord, useRecords } from '@/stores/records';
import { addTodo, deleteTodoWithUndo, toggleTodoDone } from '@/stores/todos/actions';

/** `source` can come from a link. Invalid text is kept for editing; other invalid values are not. */
function getInitialValues(source: Partial<TodoFields>, lists: TodoList[]): TodoFields {
  function readField<Name extends keyof typeof DEFAULT_TODO_FIELDS>(name: Name) {
    const { error } = todoFieldSchemas[name].validate(source[name]);
    return (error ? undefined : source[name]) ?? DEFAULT_TODO_FIELDS[name];
  }
  const list = lists.find(({ id }) => id === source.listId) ?? lists[0];
  return {
    listId: list?.id ?? '',
    title: source.title ?? '',
    notes: source.notes ?? '',
    priority: readField('priority'),
    dueDate: readField('dueDate'),
    reminderTime: readField('reminderTime'),
    rrule: readField('rrule'),
    sourceLink: readField('sourceLink'),
  };
}

type Props = { todo?: Todo; source: Partial<TodoFields> };

function TodoForm({ todo, source }: Props) {
  const { t } = useTranslation();
  const lists = useRecords(listTodoLists);
  const [initialValues] = useState(() => getInitialValues(source, lists));
  const form = useForm({ defaultValues: initialValues });

  function saveTodo(values: TodoFields) {
    if (todo) runCommand(updateTodo, { id: todo.id, ...getChangedFields(initialValues, values) });
    else addTodo(values);
    goBack();
  }

  function saveAndToggleDone({ id }: Todo) {
    return submitForm(form, (values) => {
      saveTodo(values);
      toggleTodoDone(requireRecord(getRecords(), todoKind, id));
    });
  }

  function deleteAndLeave(deletedTodo: Todo) {
    deleteTodoWithUndo(deletedTodo);
    goBack();
  }

  const title = t(todo ? 'lists.todos.edit' : 'lists.todos.new');
  const actions = todo && [
    {
      label: t(todo.done ? 'lists.todos.markOpen' : 'lists.todos.markDone'),
      onPress: () => saveAndToggleDone(todo),
    },
    { label: t('common.delete'), isDestructive: true, onPress: () => deleteAndLeave(todo) },
  ];
  const listOptions = lists.map(({ id, name }) => ({ value: id, label: name }));
  const priorityOptions = TODO_PRIORITIES.map((value) => ({
    value,
    label: t(`lists.todos.priorities.${value}`),
  }));
  return (
    <FormScreen form={form} title={title} onSave={saveTodo} actions={actions}>
      <HeaderCard grows title={todo?.title ?? title} />
      <SourceLinkRow sourceLink={initialValues.sourceLink} />
      <Field
        form={form}
        name="title"
        render={(field) => <TextRow label={t('lists.title')} autoFocus={!todo} {...field} />}
      />
      <Field
        form={form}
        name="notes"
        render={(field) => <TextRow label={t('lists.todos.notes')} multiline {...field} />}
      />
      <TodoScheduleFields form={form} />
      <Field
        form={form}
        name="priority"
        render={(field) => (
          <SelectRow label={t('lists.todos.priority')} options={priorityOptions} {...field} />
        )}
      />
      <Field
        form={form}
        name="listId"
        render={(field) => (
          <SelectRow label={t('lists.todos.list')} options={listOptions} {...field} />
        )}
      />
    </FormScreen>
  );
}

export function TodoEditorScreen({ route: { params = {} } }: ScreenProps<'TodoEditor'>) {
  const todo = useRecord(todoKind, params.id);
  if (params.id && !todo) return <MissingRecordScreen />;
  return <TodoForm key={params.id} todo={todo} source={todo ?? params} />;
}
