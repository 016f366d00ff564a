import type { Instant } from '../../time';
import { removeUnstorableCharacters } from '../../validation';
import type { Header, SheetRow } from './sheet';

export interface ReadOptions {
  fileName: string;
  now: Instant;
  /** The zone of the device. */
  zone: string;
  /** The device's date order, used only where the file does not show its own. */
  isMonthFirst: boolean;
}

export interface ParsedRow<Item> {
  rowNumber: number;
  title: string;
  /** Undefined if the row cannot be imported. */
  item?: Item;
  /** Why the row cannot be imported, or how `item` differs from it. */
  reasons: string[];
}

export function skipRow({ rowNumber }: SheetRow, title: string, reason: string): ParsedRow<never> {
  return { rowNumber, title, reasons: [reason] };
}

/** An unquoted separator shifts every later cell into the wrong column. */
export function skipIfMisaligned(header: Header, row: SheetRow, title: string) {
  const reason = 'It has more cells than the header. Look for a stray comma or semicolon.';
  const hasExtraCells = row.cells.slice(header.keys.length).some(Boolean);
  return hasExtraCells ? skipRow(row, title, reason) : undefined;
}

/** Collects the ways in which one imported item differs from its row. */
export class RowChanges {
  readonly reasons: string[] = [];
  private readonly noteLines: string[] = [];
  private readonly noteLabels = new Set<string>();

  addReason(reason: string): void {
    if (!this.reasons.includes(reason)) this.reasons.push(reason);
  }

  /** Preserves a value that the record has no field for. */
  moveToNotes(label: string, value: string): void {
    if (!value) return;
    this.noteLines.push(`${label}: ${value}`);
    this.noteLabels.add(label);
  }

  truncateText(label: string, text: string, maxLength: number): string {
    if (text.length <= maxLength) return text;
    this.addReason(`${label} cut to ${maxLength} characters.`);
    return removeUnstorableCharacters(text.slice(0, maxLength));
  }

  /** Joins `paragraphs` and the moved values. Call it once, after the last `moveToNotes`. */
  buildNotes(paragraphs: string[], maxLength: number): string | null {
    if (this.noteLabels.size > 0) {
      this.addReason(`Moved to its notes: ${[...this.noteLabels].join(', ')}.`);
    }
    const notes = [...paragraphs, this.noteLines.join('\n')].filter(Boolean).join('\n\n');
    return removeUnstorableCharacters(this.truncateText('Notes', notes, maxLength)) || null;
  }
}
