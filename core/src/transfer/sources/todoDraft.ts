import {
  createTodoList,
  MAX_TODO_NOTES_LENGTH,
  MAX_TODO_TITLE_LENGTH,
  todoFieldSchemas,
  type Todo,
  type TodoPriority,
} from '../../todos';
import { getMaxLength } from './maxLength';
import { skipIfMisaligned, skipRow, type ParsedRow, type RowChanges } from './row';
import { toSingleLine, type Header, type SheetRow } from './sheet';

export type TodoSchedule = Pick<Todo, 'dueDate' | 'reminderTime' | 'rrule'>;

export const NO_SCHEDULE: TodoSchedule = { dueDate: null, reminderTime: null, rrule: null };

export interface TodoDraft {
  /** With the title, identifies the to-do in every export of its source. */
  sourceKey: string;
  /** Empty for the user's first list. */
  listName: string;
  fields: Omit<Todo, 'id' | 'listId' | 'sourceLink' | 'done'>;
}

type TodoValues = Omit<TodoDraft, 'fields'> &
  Omit<TodoDraft['fields'], 'notes'> & { paragraphs: string[] };

/** A spreadsheet may save a code such as 5 as "5.0". */
export function normalizeCode(text: string): string {
  return text.toLowerCase().replace(/[.,]0+$/, '');
}

export function readPriority(
  text: string,
  prioritiesByCode: Map<string, TodoPriority>,
  changes: RowChanges,
): TodoPriority {
  const priority = prioritiesByCode.get(normalizeCode(text));
  if (!priority) changes.moveToNotes('Priority', text);
  return priority ?? 'none';
}

/** Returns `rrule` if a to-do can repeat by it. Otherwise moves `text`, its source, to the notes. */
export function acceptRule(rrule: string | null, text: string, changes: RowChanges): string | null {
  if (!text) return null;
  const result = rrule ? todoFieldSchemas.rrule.validate(rrule) : undefined;
  if (result && !result.error) return result.value;
  changes.addReason('Its repeat is not one that Daycomb has, so it does not repeat.');
  changes.moveToNotes('Repeat', text);
  return null;
}

/** Fits the values of one row to the limits of a to-do. */
export function createTodoRow(
  header: Header,
  row: SheetRow,
  { sourceKey, listName, paragraphs, ...fields }: TodoValues,
  changes: RowChanges,
): ParsedRow<TodoDraft> {
  const fullTitle = toSingleLine(fields.title);
  if (!fullTitle) return skipRow(row, paragraphs.find(Boolean) ?? '', 'It has no title.');

  const title = changes.truncateText('Title', fullTitle, MAX_TODO_TITLE_LENGTH);
  if (title !== fullTitle) changes.moveToNotes('Full title', fullTitle);
  const maxListNameLength = getMaxLength(createTodoList.schema.extract('name'));
  const item = {
    sourceKey,
    listName: changes.truncateText('List name', toSingleLine(listName), maxListNameLength).trim(),
    fields: { ...fields, title, notes: changes.buildNotes(paragraphs, MAX_TODO_NOTES_LENGTH) },
  };
  const parsedRow = { rowNumber: row.rowNumber, title, item, reasons: changes.reasons };
  return skipIfMisaligned(header, row, title) ?? parsedRow;
}
