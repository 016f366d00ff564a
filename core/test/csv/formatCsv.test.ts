import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { formatCsv } from '../../src/csv';

function parseFirstRow(text) {
  return Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data[1];
}

test('starts with a byte-order mark and ends each row with CRLF', () => {
  expect(formatCsv(['Name', 'Hours', 'Note'], [['Zoë', 1.5, null]])).toBe(
    '\ufeffName,Hours,Note\r\nZoë,1.5,\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+2'])('escapes the formula %j', (cell) => {
  expect(parseFirstRow(formatCsv(['Text'], [[cell]]))).toEqual([`'${cell}`]);
});

test('leaves a negative number unescaped', () => {
  expect(parseFirstRow(formatCsv(['Amount'], [[-12.5]]))).toEqual(['-12.5']);
});

test('text with quotes, commas and line breaks parses back unchanged', () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom('a', 'é', '"', ',', '\n', ' ') });
  fc.assert(
    fc.property(fc.tuple(cellArbitrary, cellArbitrary), (row) => {
      expect(parseFirstRow(formatCsv(['First', 'Second'], [row]))).toEqual(row);
    }),
  );
});
