import { MAX_TODO_TITLE_LENGTH, type TodoPriority } from '../../todos';
import { DateReader } from './dates';
import { RowChanges, skipRow, type ParsedRow, type ReadOptions } from './row';
import { toSingleLine, type Sheet, type SheetRow } from './sheet';
import { createTodoRow, readPriority, type TodoDraft } from './todoDraft';
import { readTodoistSchedule } from './todoistSchedule';

/** The CSV counts down from 1, the opposite of Todoist's API. */
const PRIORITIES = new Map<string, TodoPriority>([
  ['1', 'high'],
  ['2', 'medium'],
  ['3', 'low'],
  ['4', 'none'],
]);
const LABEL_PATTERN = /(?:^|\s)@(\p{L}\S*)/gu;
const ATTACHMENT_START = '[[file ';

interface Task {
  row: SheetRow;
  section: string;
  parentTitle: string;
  comments: string[];
}

/** Only the file's name holds the project: "Garden [2203306141] (1).csv" is "Garden". */
function getProjectName(fileName: string): string {
  return fileName.replace(/( ?\[\w+\])?( ?\(\d+\))?\.\w+$/, '').trim() || 'Todoist';
}

/** Removes labels, and the "* " that marks a task without a tick box. */
function getTitle(content: string): string {
  return toSingleLine(content.replace(/^\* /, '').replace(LABEL_PATTERN, '')) || content;
}

function removeAttachment(comment: string, changes: RowChanges): string {
  const startIndex = comment.indexOf(ATTACHMENT_START);
  const endIndex = comment.lastIndexOf(']]');
  if (startIndex < 0 || endIndex < startIndex) return comment;
  changes.addReason('Its attachment stays in Todoist.');
  return (comment.slice(0, startIndex) + comment.slice(endIndex + 2)).trim();
}

export function* readTodoist(
  { header, rows }: Sheet,
  options: ReadOptions,
): Generator<ParsedRow<TodoDraft>> {
  const listName = getProjectName(options.fileName);
  const dates = new DateReader(
    rows.map((row) => header.getCell(row, 'date')),
    options,
  );

  function readTask({ row, section, parentTitle, comments }: Task) {
    const changes = new RowChanges();
    const getCell = header.createCellGetter(row);
    const labels = [...getCell('content').matchAll(LABEL_PATTERN)].map(([, label]) => label);
    changes.moveToNotes('Section', section);
    changes.moveToNotes('Parent task', parentTitle);
    changes.moveToNotes('Labels', labels.join(', '));
    changes.moveToNotes('Assignee', getCell('responsible').replace(/ \(\d+\)$/, ''));
    if (Number(getCell('duration')) > 0) {
      const unit = getCell('durationunit').toLowerCase() === 'day' ? 'd' : 'min';
      changes.moveToNotes('Duration', `${Number(getCell('duration'))} ${unit}`);
    }

    const due = { text: toSingleLine(getCell('date')), zone: getCell('timezone') };
    const schedule = readTodoistSchedule(due, dates, options, changes);
    if (schedule.dueDate) changes.moveToNotes('Deadline', getCell('deadline'));
    const values = {
      ...schedule,
      dueDate:
        schedule.dueDate ?? dates.readDate('Deadline', getCell('deadline'), changes)?.date ?? null,
      sourceKey: [listName, section, parentTitle].join('/'),
      listName,
      title: getTitle(getCell('content')),
      paragraphs: [
        getCell('description'),
        ...comments.map((text) => removeAttachment(text, changes)),
      ],
      priority: readPriority(getCell('priority'), PRIORITIES, changes),
      doneAt: null,
      // Ties in a list are sorted by `createdAt`, so this keeps the order of the file.
      createdAt: new Date(Date.parse(options.now) + row.rowNumber).toISOString(),
    };
    return createTodoRow(header, row, values, changes);
  }

  let section = '';
  let ancestorTitles: string[] = [];
  // A task is read once the rows of its comments have passed.
  let task: Task | undefined;
  for (const row of rows) {
    const type = header.getCell(row, 'type').toLowerCase();
    const content = header.getCell(row, 'content');
    if (type === 'task') {
      if (task) yield readTask(task);
      const depth = Math.max(0, (parseInt(header.getCell(row, 'indent'), 10) || 1) - 1);
      ancestorTitles = ancestorTitles.slice(0, depth);
      task = { row, section, parentTitle: ancestorTitles.at(-1) ?? '', comments: [] };
      ancestorTitles.push(getTitle(content).slice(0, MAX_TODO_TITLE_LENGTH));
    } else if (type === 'section') {
      section = content.slice(0, MAX_TODO_TITLE_LENGTH);
      ancestorTitles = [];
    } else if (type === 'note' && task) {
      task.comments.push(content);
    } else if (type !== 'meta') {
      yield skipRow(row, content || type, 'It is not a task, a section or a comment on a task.');
    }
  }
  if (task) yield readTask(task);
}
