import { deriveId, type Change } from '../../records';
import {
  createTodo,
  createTodoList,
  listTodoLists,
  MAX_TODO_LIST_COUNT,
  todoListKind,
} from '../../todos';
import { toNameKey, type TodoDraft } from '../sources';
import { createIdGenerator, type PlanningContext, type RowPlanner } from './importPlan';

interface ListPlan {
  /** Undefined for the user's first list. */
  listId?: string;
  listChanges?: Change[];
  reason?: string;
}

/** `context.records` holds the user's lists, and `existingIds` the ids of their to-dos. */
export function createTodoPlanner(
  context: PlanningContext,
  existingIds: Set<string>,
): RowPlanner<TodoDraft> {
  const { records, userId } = context;
  const generateId = createIdGenerator('todo', userId);
  const listIdsByName = new Map(
    listTodoLists(records).map(({ id, name }) => [toNameKey(name), id]),
  );

  function planList(name: string): ListPlan {
    const nameKey = toNameKey(name);
    if (!name || listIdsByName.has(nameKey)) return { listId: listIdsByName.get(nameKey) };

    const listId = deriveId('import', 'todoList', userId, nameKey);
    // An earlier import created this list, and the user has renamed it since.
    if (records.get(todoListKind, listId)) return { listId };
    if (records.list(todoListKind).length >= MAX_TODO_LIST_COUNT) {
      return { reason: `It goes in your first list: you can have up to ${MAX_TODO_LIST_COUNT}.` };
    }
    const listChanges = createTodoList.getChanges({ id: listId, name }, context);
    records.apply(listChanges);
    listIdsByName.set(nameKey, listId);
    return { listId, listChanges };
  }

  return ({ sourceKey, listName, fields }) => {
    const id = generateId(toNameKey(`${sourceKey}/${fields.title}`));
    // The `sourceKey` of a Daycomb export is the id of the original.
    if (existingIds.has(id) || existingIds.has(sourceKey)) return null;
    const { listId, listChanges = [], reason } = planList(listName);
    const changes = [...listChanges, ...createTodo.getChanges({ ...fields, id, listId }, context)];
    return { changes, description: listName, reason, listId };
  };
}
