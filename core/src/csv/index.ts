import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
// The library's default pattern does not match a value that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type CsvValue = string | number | boolean | null;

/** A string that a spreadsheet would evaluate as a formula is prefixed with an apostrophe. */
export function formatCsv(headers: string[], rows: CsvValue[][]): string {
  const text = Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
