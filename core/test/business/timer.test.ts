import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createTimeEntry,
  jobKind,
  startTimer,
  stopTimer,
  timeEntryKind,
  updateJob,
  updateTimeEntry,
} from '../../src/business';
import { sortBy } from '../../src/collections';
import { addMinutes } from '../../src/time';
import { createTestBusiness, getInstantAt } from './testBusiness';

function createTestJob() {
  const { records, createId, runCommand, addJob } = createTestBusiness();
  const jobId = addJob();
  return {
    runCommand,
    getJob: () => records.get(jobKind, jobId),
    startAt: (startedAt) => runCommand(startTimer, { id: createId(), jobId, startedAt }),
    stopAt: (id, endedAt) => runCommand(stopTimer, { id, endedAt }),
    completeAt: (statusChangedAt) =>
      runCommand(updateJob, { id: jobId, status: 'completed', statusChangedAt }),
    addEntry: (startTime, endTime) =>
      runCommand(createTimeEntry, {
        id: createId(),
        jobId,
        startedAt: getInstantAt(startTime),
        endedAt: getInstantAt(endTime),
      }),
    listPeriods: () =>
      sortBy(records.list(timeEntryKind), ({ startedAt }) => startedAt).map(
        ({ startedAt, endedAt }) => [startedAt, endedAt],
      ),
  };
}

const [NINE, TEN, ELEVEN] = ['09:00', '10:00', '11:00'].map(getInstantAt);

describe('timer', () => {
  test('each entry ends where the next begins, in whatever order the starts arrive', () => {
    const offsetsArbitrary = fc.uniqueArray(fc.integer({ min: 0, max: 500 }), { minLength: 1 });
    fc.assert(
      fc.property(offsetsArbitrary, (minuteOffsets) => {
        const { startAt, listPeriods } = createTestJob();
        const starts = minuteOffsets.map((offset) => addMinutes(NINE, offset));
        for (const start of starts) startAt(start);

        const sortedStarts = [...starts].sort();
        expect(listPeriods()).toEqual(
          sortedStarts.map((start, index) => [start, sortedStarts[index + 1] ?? null]),
        );
      }),
    );
  });

  test('starting sets a scheduled job to in progress', () => {
    const { startAt, getJob } = createTestJob();
    startAt(NINE);
    expect(getJob().status).toBe('in_progress');
  });

  test('a late stop shortens an entry that a later start had ended', () => {
    const { startAt, stopAt, listPeriods } = createTestJob();
    const entryId = startAt(NINE);
    startAt(ELEVEN);
    stopAt(entryId, TEN);
    expect(listPeriods()).toEqual([
      [NINE, TEN],
      [ELEVEN, null],
    ]);
  });

  test('a late stop never extends an entry', () => {
    const { startAt, stopAt, listPeriods } = createTestJob();
    const entryId = startAt(NINE);
    startAt(TEN);
    stopAt(entryId, ELEVEN);
    expect(listPeriods()).toEqual([
      [NINE, TEN],
      [TEN, null],
    ]);
  });

  test('a stop before the start gives an entry of zero length', () => {
    const { startAt, stopAt, listPeriods } = createTestJob();
    stopAt(startAt(TEN), NINE);
    expect(listPeriods()).toEqual([[TEN, TEN]]);
  });

  test('completing the job stops its timer at the time of the tap', () => {
    const { startAt, completeAt, listPeriods } = createTestJob();
    startAt(NINE);
    completeAt(TEN);
    expect(listPeriods()).toEqual([[NINE, TEN]]);
  });

  test('a start that arrives after the completion ends at the completion', () => {
    const { startAt, completeAt, listPeriods } = createTestJob();
    completeAt(TEN);
    startAt(NINE);
    expect(listPeriods()).toEqual([[NINE, TEN]]);
  });

  test('a late completion leaves a timer that was started after it', () => {
    const { startAt, completeAt, listPeriods } = createTestJob();
    startAt(ELEVEN);
    completeAt(TEN);
    expect(listPeriods()).toEqual([[ELEVEN, null]]);
  });
});

describe('manual entries', () => {
  test.each([
    ['12:00', '11:00', 'The end must be after the start.'],
    ['17:00', '19:00', 'Time cannot be logged in the future.'],
    ['09:30', '11:00', 'This overlaps time that is already logged.'],
    ['08:00', '11:00', 'This overlaps time that is already logged.'],
  ])('%s to %s is refused: %s', (startTime, endTime, message) => {
    const { addEntry } = createTestJob();
    addEntry('09:00', '10:00');
    expect(() => addEntry(startTime, endTime)).toThrow(message);
  });

  test('an entry can start in the minute in which the previous one ended', () => {
    const { addEntry, listPeriods } = createTestJob();
    addEntry('09:00', '10:00:40');
    addEntry('10:00', '11:00');
    expect(listPeriods()[1]).toEqual([getInstantAt('10:00:40'), ELEVEN]);
  });

  test('correcting the start of a running entry keeps it running', () => {
    const { startAt, runCommand, listPeriods } = createTestJob();
    runCommand(updateTimeEntry, { id: startAt(TEN), startedAt: NINE, endedAt: undefined });
    expect(listPeriods()).toEqual([[NINE, null]]);
  });
});
