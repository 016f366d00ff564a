import {
  importCalendarFile,
  resetCalendarImport,
  useCalendarImport,
} from '@/stores/calendar/transfer';

const mockUpload = jest.fn();
jest.mock('@/stores/session', () => ({
  getSession: () => ({ api: { upload: mockUpload }, sync: { pull: async () => undefined } }),
}));
jest.mock('@/stores/runtime', () => ({
  getServices: () => ({ files: { pickFile: async () => ({ name: 'a.ics', sizeBytes: 1 }) } }),
}));

const SUMMARY = { imported: 0, skipped: [{ title: 'Private appointment', reason: 'Damaged' }] };

test('an import shows its summary', async () => {
  mockUpload.mockResolvedValue({ body: SUMMARY });
  await importCalendarFile();
  expect(useCalendarImport.getState()).toEqual({ progress: null, summary: SUMMARY });
});

test('a summary that arrives after a sign-out is not shown to the next account', async () => {
  mockUpload.mockImplementation(async () => {
    resetCalendarImport();
    return { body: SUMMARY };
  });
  await importCalendarFile();
  expect(useCalendarImport.getState().summary).toBeNull();
});
