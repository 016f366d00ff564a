import { getOrCreate } from '../../collections';
import { formatRule, parseRule } from '../../recurrence';
import {
  addMinutes,
  isValidZone,
  MINUTES_PER_DAY,
  toLocalDate,
  toLocalTime,
  type LocalDate,
} from '../../time';
import { MAX_TODO_TITLE_LENGTH, type TodoPriority } from '../../todos';
import { DateReader, type ParsedDate } from './dates';
import { RowChanges, skipRow, type ParsedRow, type ReadOptions } from './row';
import { parseBoolean, toSingleLine, type CellGetter, type Sheet, type SheetRow } from './sheet';
import {
  acceptRule,
  createTodoRow,
  normalizeCode,
  readPriority,
  type TodoDraft,
} from './todoDraft';

const PRIORITIES = new Map<string, TodoPriority>([
  ['0', 'none'],
  ['1', 'low'],
  ['3', 'medium'],
  ['5', 'high'],
]);
const OPEN_STATUSES = ['', '0'];
/** Completed, archived and "won't do". */
const DONE_STATUSES = ['1', '2', '-1'];
const DATE_COLUMN = /^(due|start)date$|^(created|completed)time$/;
const REMINDER_PATTERN =
  /^(?:TRIGGER:)?(-?)P(?:(\d{1,3})D)?(?:T(?:(\d{1,4})H)?(?:(\d{1,5})M)?(?:\d+S)?)?$/i;

interface DueTime {
  date: LocalDate;
  time: string | null;
}

/** TickTick writes an all-day date as midnight in the task's zone, converted to UTC. */
function localizeDue(due: ParsedDate, getCell: CellGetter, deviceZone: string): DueTime {
  if (!due.time) return due;
  const taskZone = isValidZone(getCell('timezone')) ? getCell('timezone') : deviceZone;
  const isAllDay = getCell('isallday')
    ? parseBoolean(getCell('isallday'))
    : toLocalTime(due.instant, taskZone) === '00:00';
  if (isAllDay) {
    // Without the task's zone, the nearest midnight on the device gives the intended date.
    const roundingMinutes = taskZone === getCell('timezone') ? 0 : MINUTES_PER_DAY / 2;
    return { date: toLocalDate(addMinutes(due.instant, roundingMinutes), taskZone), time: null };
  }
  const zone = parseBoolean(getCell('isfloating')) ? taskZone : deviceZone;
  return { date: toLocalDate(due.instant, zone), time: toLocalTime(due.instant, zone) };
}

/** A to-do has one reminder, on its due date. `text` is a duration from the due time. */
function findReminderTime(text: string, { date, time }: DueTime): string | null {
  const match = REMINDER_PATTERN.exec(text);
  if (!match) return null;
  const [, sign, days = 0, hours = 0, minutes = 0] = match;
  const minuteCount = Number(days) * MINUTES_PER_DAY + Number(hours) * 60 + Number(minutes);
  const wallTime = addMinutes(`${date}T${time ?? '00:00'}Z`, sign ? -minuteCount : minuteCount);
  return wallTime.startsWith(date) ? wallTime.slice(11, 16) : null;
}

/** Drops TickTick's own rule parts, such as TT_SKIP=HOLIDAY. */
function toStandardRule(text: string, changes: RowChanges): string {
  const parts = Object.entries(parseRule(text.toUpperCase().replace(/^RRULE:/, '')));
  const standardParts = parts.filter(([name]) => !name.startsWith('TT_'));
  if (standardParts.length < parts.length) {
    changes.addReason('Repeat options that only TickTick has are left out.');
  }
  return formatRule(Object.fromEntries(standardParts));
}

function readSchedule(getCell: CellGetter, dates: DateReader, zone: string, changes: RowChanges) {
  const dueText = getCell('duedate') || getCell('startdate');
  const parsedDue = dates.readDate('Due date', dueText, changes);
  const due = parsedDue && localizeDue(parsedDue, getCell, zone);
  const startText = getCell('startdate') === dueText ? '' : getCell('startdate');
  const parsedStart = dates.readDate('Start', startText, changes);
  if (parsedStart) {
    const { date, time } = localizeDue(parsedStart, getCell, zone);
    changes.moveToNotes('Start', time ? `${date} ${time}` : date);
  }

  const ownReminderTime = due && findReminderTime(getCell('reminder'), due);
  if (!ownReminderTime && getCell('reminder')) {
    changes.addReason('Its reminders are left out: a to-do has one, on its due date.');
  }
  if (due?.time && !ownReminderTime) changes.addReason('Its time becomes a reminder.');
  else if (due?.time && due.time !== ownReminderTime) changes.moveToNotes('Due time', due.time);

  const ruleText = getCell('repeat');
  return {
    dueDate: due?.date ?? null,
    reminderTime: ownReminderTime ?? due?.time ?? null,
    rrule: acceptRule(due && ruleText && toStandardRule(ruleText, changes), ruleText, changes),
  };
}

export function* readTickTick(
  { header, rows }: Sheet,
  options: ReadOptions,
): Generator<ParsedRow<TodoDraft>> {
  const dates = new DateReader(
    rows.map((row) => header.getCell(row, DATE_COLUMN)),
    options,
  );
  const rowsByTaskId = new Map(rows.map((row) => [header.getCell(row, 'taskid'), row]));
  const firstFolderByListName = new Map<string, string>();

  /** Lists have no folders here, so a second list of one name takes its folder as a prefix. */
  function getListName(folderName: string, listName: string): string {
    const firstFolderName = getOrCreate(firstFolderByListName, listName, () => folderName);
    return folderName === firstFolderName ? listName : `${folderName || 'TickTick'} / ${listName}`;
  }

  function readTask(row: SheetRow): ParsedRow<TodoDraft> {
    const getCell = header.createCellGetter(row);
    const status = normalizeCode(getCell('status'));
    const isDone = DONE_STATUSES.includes(status);
    if (!isDone && !OPEN_STATUSES.includes(status)) {
      return skipRow(row, getCell('title'), 'Its status is not 0, 1 or 2.');
    }

    const changes = new RowChanges();
    const parentRow = getCell('parentid') && rowsByTaskId.get(getCell('parentid'));
    const parentTitle = parentRow ? header.getCell(parentRow, 'title') : '';
    changes.moveToNotes('Parent task', toSingleLine(parentTitle.slice(0, MAX_TODO_TITLE_LENGTH)));
    changes.moveToNotes('Tags', getCell('tags'));
    if (status === '-1') changes.addReason('“Won’t do” becomes done.');

    const createdAt = dates.readDate('Created', getCell('createdtime'), changes)?.instant;
    const doneAt = dates.readDate('Completed', isDone ? getCell('completedtime') : '', changes);
    const values = {
      ...readSchedule(getCell, dates, options.zone, changes),
      // `taskId` is only a counter within one backup. A spreadsheet may drop the seconds.
      sourceKey: createdAt?.slice(0, 16) ?? getCell('listname'),
      listName: getListName(getCell('foldername'), getCell('listname')),
      title: getCell('title'),
      paragraphs: [getCell('content')],
      priority: readPriority(getCell('priority'), PRIORITIES, changes),
      doneAt: isDone ? (doneAt?.instant ?? createdAt ?? options.now) : null,
      createdAt: createdAt ?? options.now,
    };
    return createTodoRow(header, row, values, changes);
  }

  for (const row of rows) yield readTask(row);
}
