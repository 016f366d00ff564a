import { expect, test } from 'vitest';
import { sumWorkedMinutes, timeEntryKind } from '../../src/business';
import { getUnbilledTime } from '../../src/documents';
import { RecordSet } from '../../src/records';

test("the minutes to bill are those of the job's time log", () => {
  const entry = {
    id: 'entry',
    jobId: 'job',
    startedAt: '2027-03-02T09:00:55.000Z',
    endedAt: '2027-03-02T10:00:05.000Z',
  };
  const records = new RecordSet();
  records.set(timeEntryKind.name, entry.id, entry);

  expect(getUnbilledTime(records, 'job').minuteCount).toBe(
    sumWorkedMinutes([entry], entry.endedAt),
  );
});
