import { detectLayout, type ReadOptions } from '../../src/transfer/sources';

/** A Friday. */
export const OPTIONS: ReadOptions = {
  fileName: 'Garden.csv',
  now: '2027-01-08T12:00:00.000Z',
  zone: 'Europe/London',
  isMonthFirst: false,
};

/** A sheet whose header is the keys of the first record. */
export function createSheet(...records: Record<string, string>[]) {
  const labels = Object.keys(records[0] ?? {});
  const layout = detectLayout(labels.join());
  if (!layout) throw new Error(`header "${labels.join()}" matches no format`);
  const rows = records.map((record, index) => ({
    rowNumber: index + 2,
    cells: labels.map((label) => record[label] ?? ''),
  }));
  return { ...layout, rows };
}
