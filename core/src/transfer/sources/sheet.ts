import { getOrCreate, sortBy } from '../../collections';
import { normalizeText } from '../../text';
import { removeUnstorableCharacters } from '../../validation';
import { ID_HEADER } from '..';

/** The apostrophe with which CSV writers, ours included, stop a cell from running as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@\t])/;

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  header: Header;
  /** The rows below the header, without the empty ones. */
  rows: SheetRow[];
}

/** A column key, or a pattern of column keys. */
export type ColumnSelector = string | RegExp;

export type CellGetter = (selector: ColumnSelector) => string;

/** Drops case, accents and punctuation: "E-mail 1 - Value" becomes "email1value". */
function toColumnKey(label: string): string {
  return normalizeText(label).replace(/[^a-z0-9]/g, '');
}

export const ID_COLUMN = toColumnKey(ID_HEADER);

export function cleanCell(cell: string): string {
  if (!cell) return cell;
  return removeUnstorableCharacters(cell)
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(FORMULA_ESCAPE, '');
}

export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Equal for two spellings of a name that differ only in case, accents or spacing. */
export function toNameKey(name: string): string {
  return normalizeText(toSingleLine(name));
}

export function parseBoolean(text: string): boolean {
  return /^(true|yes|y|1)$/i.test(text);
}

/** Finds cells by column name, because the order of columns differs between exports. */
export class Header {
  readonly keys: string[];
  private readonly indexesBySelector = new Map<ColumnSelector, number[]>();

  constructor(readonly labels: string[]) {
    this.keys = labels.map(toColumnKey);
  }

  /** Numbered columns ascend, so "E-mail 1" comes first wherever it stands. */
  listIndexes(selector: ColumnSelector): number[] {
    return getOrCreate(this.indexesBySelector, selector, () => {
      const matches = [...this.keys.entries()].filter(([, key]) =>
        typeof selector === 'string' ? key === selector : selector.test(key),
      );
      return sortBy(matches, ([, key]) => Number(key.replace(/\D/g, ''))).map(([index]) => index);
    });
  }

  hasColumns(...selectors: ColumnSelector[]): boolean {
    return selectors.every((selector) => this.listIndexes(selector).length > 0);
  }

  /** The non-empty cells of `row` in the matching columns. */
  listCells({ cells }: SheetRow, selector: ColumnSelector): string[] {
    return this.listIndexes(selector).flatMap((index) => cells[index] || []);
  }

  getCell({ cells }: SheetRow, selector: ColumnSelector): string {
    const index = this.listIndexes(selector).find((candidate) => cells[candidate]);
    return index === undefined ? '' : (cells[index] ?? '');
  }

  createCellGetter(row: SheetRow): CellGetter {
    return (selector) => this.getCell(row, selector);
  }
}
