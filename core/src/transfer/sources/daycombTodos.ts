import { TODO_PRIORITIES } from '../../todos';
import { DateReader } from './dates';
import { RowChanges, type ParsedRow, type ReadOptions } from './row';
import { ID_COLUMN, parseBoolean, type Sheet } from './sheet';
import { acceptRule, createTodoRow, readPriority, type TodoDraft } from './todoDraft';

const PRIORITIES = new Map(TODO_PRIORITIES.map((priority) => [priority, priority]));
const DATE_COLUMN = /^(duedate|created)$/;

/** Reads the to-dos.csv of an account export. */
export function* readDaycombTodos(
  { header, rows }: Sheet,
  options: ReadOptions,
): Generator<ParsedRow<TodoDraft>> {
  const dates = new DateReader(
    rows.map((row) => header.getCell(row, DATE_COLUMN)),
    options,
  );
  for (const row of rows) {
    const changes = new RowChanges();
    const getCell = header.createCellGetter(row);

    function readInstant(label: string, column: string) {
      return dates.readDate(label, getCell(column), changes)?.instant ?? options.now;
    }

    const dueDate = dates.readDate('Due date', getCell('duedate'), changes)?.date ?? null;
    const reminderText = getCell('reminder');
    const reminder = dueDate && reminderText ? dates.parseDate(`${dueDate} ${reminderText}`) : null;
    if (!reminder) changes.moveToNotes('Reminder', reminderText);
    const values = {
      sourceKey: getCell(ID_COLUMN),
      listName: getCell('list'),
      title: getCell('title'),
      paragraphs: [getCell('notes')],
      priority: readPriority(getCell('priority'), PRIORITIES, changes),
      dueDate,
      reminderTime: reminder?.time ?? null,
      rrule: acceptRule(dueDate && getCell('repeat'), getCell('repeat'), changes),
      doneAt: parseBoolean(getCell('done')) ? readInstant('Completed', 'completed') : null,
      createdAt: readInstant('Created', 'created'),
    };
    yield createTodoRow(header, row, values, changes);
  }
}
