import { describe, expect, test } from 'vitest';
import { createSheet, OPTIONS } from './support';

function readTodos(...records: Record<string, string>[]) {
  const { format, ...sheet } = createSheet(...records);
  const rows = format.target === 'todos' ? [...format.readTodos(sheet, OPTIONS)] : [];
  return rows.map(({ item, reasons }) => ({ ...item?.fields, reasons: reasons.join(' ') }));
}

describe('Todoist', () => {
  function readTask(cells: object) {
    return readTodos({ TYPE: 'task', CONTENT: 'Weed', ...cells })[0];
  }

  test.each([
    ['1', 'high'],
    ['3', 'low'],
    ['4', 'none'],
  ])('priority %s is %s', (PRIORITY, priority) => {
    expect(readTask({ PRIORITY })).toMatchObject({ priority });
  });

  test.each([
    ['in 5 days', '2027-01-13', null, null],
    ['tomorrow at 07:45', '2027-01-09', '07:45', null],
    ['Thursday', '2027-01-14', null, null],
    ['every day at 9am', '2027-01-08', '09:00', 'FREQ=DAILY'],
    ['every mon, thu 18:00', '2027-01-11', '18:00', 'FREQ=WEEKLY;BYDAY=MO,TH'],
    ['every 15th', '2027-01-15', null, 'FREQ=MONTHLY;BYMONTHDAY=15'],
    ['every last Wednesday', '2027-01-27', null, 'FREQ=MONTHLY;BYDAY=-1WE'],
    ['every 2 Dec', '2027-12-02', null, 'FREQ=YEARLY'],
    ['every 3 days starting 2027-02-01', '2027-02-01', null, 'FREQ=DAILY;INTERVAL=3'],
  ])('"%s" is due on %s', (DATE, dueDate, reminderTime, rrule) => {
    expect(readTask({ DATE })).toMatchObject({ dueDate, reminderTime, rrule, reasons: '' });
  });

  test.each(['toda segunda', 'every 2 hours', '2027-02-30'])('"%s" moves to the notes', (DATE) => {
    expect(readTask({ DATE })).toMatchObject({
      dueDate: null,
      notes: expect.stringContaining(DATE),
    });
  });

  test.each([
    ['03/04/2027', '2027-04-03'],
    ['20 Dec', '2026-12-20'],
  ])('the guess for "%s" is named', (DATE, dueDate) => {
    expect(readTask({ DATE })).toMatchObject({
      dueDate,
      reasons: expect.stringContaining(dueDate),
    });
  });

  test('another date in the file settles the day and month order', () => {
    const tasks = ['03/04/2027', '03/25/2027'].map((DATE) => ({
      TYPE: 'task',
      CONTENT: 'Weed',
      DATE,
    }));
    expect(readTodos(...tasks)[0]).toMatchObject({ dueDate: '2027-03-04', reasons: '' });
  });

  test('a sub-task keeps its comment, section, parent and labels in its notes', () => {
    const [, subTask] = readTodos(
      { TYPE: 'section', CONTENT: 'Spring', INDENT: '' },
      { TYPE: 'task', CONTENT: 'Beds', INDENT: '1' },
      { TYPE: 'task', CONTENT: 'Mail jo@example.com @desk', INDENT: '2' },
      { TYPE: 'note', CONTENT: 'About mulch' },
    );
    expect(subTask).toMatchObject({
      title: 'Mail jo@example.com',
      notes: 'About mulch\n\nSection: Spring\nParent task: Beds\nLabels: desk',
    });
  });
});

describe('TickTick', () => {
  const task = {
    'List Name': 'Home',
    Title: 'Bins',
    Status: '0',
    'Due Date': '2026-06-30T22:00:00+0000',
  };

  function readTask(cells: object) {
    return readTodos({ ...task, ...cells })[0];
  }

  test.each(['Europe/Paris', ''])('an all-day date in zone "%s" is its local day', (Timezone) => {
    expect(readTask({ Timezone, 'Is All Day': 'true' })).toMatchObject({
      dueDate: '2026-07-01',
      reminderTime: null,
    });
  });

  test('a reminder counts back from the due time on the device', () => {
    expect(readTask({ Reminder: '-PT30M' })).toMatchObject({
      dueDate: '2026-06-30',
      reminderTime: '22:30',
    });
  });

  test('a repeat loses only the parts that are not standard', () => {
    expect(readTask({ Repeat: 'RRULE:FREQ=DAILY;TT_SKIP=WEEKEND' })).toMatchObject({
      rrule: 'FREQ=DAILY',
      reasons: expect.stringContaining('only TickTick'),
    });
  });

  test('a reopened task stays open despite its completion time', () => {
    expect(readTask({ 'Completed Time': '2026-06-01 10:00:00' })).toMatchObject({ doneAt: null });
  });
});
