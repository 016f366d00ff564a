import { describe, expect, test } from 'vitest';
import {
  getAssignmentSnapshot,
  jobKind,
  listAssignmentChanges,
  listJobEntries,
  listJobGroups,
  signatureDraftSchema,
  updateJob,
} from '../../src/business';
import { getDateRange } from '../../src/calendar';
import { RecordSet } from '../../src/records';
import { validateInput } from '../../src/validation';
import { BUSINESS_ID, createTestBusiness, getInstantAt, OWNER_ID } from './testBusiness';

const TODAY = getDateRange('2027-03-10', '2027-03-10', 'UTC');
const ASSIGNED_TODAY = { scheduledAt: getInstantAt('09:00'), assigneeIds: [OWNER_ID] };

describe('calendar entries', () => {
  function listOwnerEntries(records, range = TODAY) {
    return listJobEntries(records, range, { userId: OWNER_ID, label: 'Job' });
  }

  test('an assigned job has its place, reminders and travel alert', () => {
    const { records, addJob } = createTestBusiness();
    const id = addJob({ ...ASSIGNED_TODAY, address: '14 Mill Lane', lat: 51, lng: -2 });
    expect(listOwnerEntries(records)).toMatchObject([
      {
        end: getInstantAt('10:00'),
        link: `/jobs/${id}`,
        locationName: '14 Mill Lane',
        reminders: [30],
        travelAlert: true,
      },
    ]);
  });

  test('unassigned and cancelled jobs are left out', () => {
    const { records, addJob, runCommand } = createTestBusiness();
    addJob({ ...ASSIGNED_TODAY, assigneeIds: [] });
    runCommand(updateJob, { id: addJob(ASSIGNED_TODAY), status: 'cancelled' });
    expect(listOwnerEntries(records)).toEqual([]);
  });

  test('a completed job stays, without alerts', () => {
    const { records, addJob, runCommand } = createTestBusiness();
    runCommand(updateJob, { id: addJob(ASSIGNED_TODAY), status: 'completed' });
    expect(listOwnerEntries(records)).toMatchObject([{ reminders: [], travelAlert: false }]);
  });

  test.each(['2027-03-29', '2027-04-01'])(
    'a job over two months is listed once from %s',
    (firstDate) => {
      const { records, addJob } = createTestBusiness();
      addJob({ ...ASSIGNED_TODAY, scheduledAt: '2027-03-31T09:00:00Z', durationMinutes: 2880 });
      expect(listOwnerEntries(records, getDateRange(firstDate, '2027-04-04', 'UTC'))).toHaveLength(
        1,
      );
    },
  );
});

test("the current list groups the open jobs, and keeps only today's completed ones", () => {
  const { records, addJob, runCommand } = createTestBusiness();
  addJob({ title: 'Undated' });
  addJob({ title: 'Next week', scheduledAt: '2027-03-17T09:00:00Z' });
  addJob({ title: 'Missed', scheduledAt: '2027-03-01T09:00:00Z' });
  addJob({ title: 'Afternoon', scheduledAt: getInstantAt('15:00') });
  for (const scheduledAt of [getInstantAt('08:00'), '2027-03-02T09:00:00Z']) {
    runCommand(updateJob, { id: addJob({ title: 'Done', scheduledAt }), status: 'completed' });
  }

  const groups = listJobGroups(records, BUSINESS_ID, 'current', TODAY);
  expect(groups.map(({ name, jobs }) => [name, jobs.map(({ title }) => title)])).toEqual([
    ['today', ['Done', 'Afternoon']],
    ['earlier', ['Missed']],
    ['upcoming', ['Next week']],
    ['unscheduled', ['Undated']],
  ]);
});

describe('assignment changes', () => {
  const JOB = {
    id: 'job',
    status: 'scheduled',
    scheduledAt: getInstantAt('09:00'),
    assigneeIds: ['worker'],
    scheduledById: 'owner',
  };

  test.each([
    ['a new assignment', { assigneeIds: [] }, {}, ['assigned']],
    ['a new start', {}, { scheduledAt: getInstantAt('14:00') }, ['moved']],
    ['a cancellation', {}, { status: 'cancelled' }, ['cancelled']],
    ['a new title', {}, { title: 'Renamed' }, []],
    ["the user's own move", {}, { scheduledAt: null, scheduledById: 'worker' }, []],
  ])('%s', (_name, fieldsBefore, fieldsAfter, expectedTypes) => {
    const records = new RecordSet();
    records.set(jobKind.name, JOB.id, { ...JOB, ...fieldsBefore });
    const snapshot = getAssignmentSnapshot(records, 'worker');
    records.set(jobKind.name, JOB.id, { ...JOB, ...fieldsAfter });

    expect(listAssignmentChanges(records, 'worker', snapshot).map(({ type }) => type)).toEqual(
      expectedTypes,
    );
  });
});

describe('signature draft', () => {
  function createStroke(length) {
    return [0, length].map((x) => ({ x, y: 0 }));
  }

  test.each([
    [' ', [createStroke(300)], 'Name is needed.'],
    ['Priya', [], 'Sign in the box.'],
    ['Priya', [createStroke(5)], 'Sign in the box.'],
  ])('refuses the name %j with the strokes %j', (signerName, strokes, message) => {
    expect(() => validateInput(signatureDraftSchema, { signerName, strokes })).toThrow(message);
  });

  test('accepts a name with several short strokes', () => {
    const draft = { signerName: 'Priya', strokes: [createStroke(70), createStroke(70)] };
    expect(validateInput(signatureDraftSchema, draft)).toEqual(draft);
  });
});
