import { processInSlices } from '../../slices';
import { sumBy } from '@daycomb/core/collections';
import type { DocumentView } from '../documentView';
import {
  COLORS,
  drawNumber,
  drawRule,
  drawText,
  fitsOnPage,
  getContentWidth,
  MARGIN,
  measureText,
  type Pdf,
  type TextStyle,
} from './canvas';

type TableRow = DocumentView['lines'][number];

const CELL_PADDING = 7;
const NUMBER_COLUMNS = [
  { key: 'qty', width: 52 },
  { key: 'unitPrice', width: 80 },
  { key: 'taxRate', width: 48 },
  { key: 'amount', width: 88 },
] as const;

function getDescriptionWidth(pdf: Pdf): number {
  return getContentWidth(pdf) - sumBy(NUMBER_COLUMNS, ({ width }) => width);
}

function drawRow(pdf: Pdf, row: TableRow, y: number, style: TextStyle, ruleColor?: string): number {
  const descriptionWidth = getDescriptionWidth(pdf);
  let x = MARGIN + descriptionWidth;
  for (const { key, width } of NUMBER_COLUMNS) {
    drawNumber(pdf, row[key], style, { x: x + CELL_PADDING, y, width: width - CELL_PADDING });
    x += width;
  }
  // Drawn last, because a description taller than a page continues on the next one.
  const bottom = drawText(pdf, row.description, style, { x: MARGIN, y, width: descriptionWidth });
  drawRule(pdf, MARGIN, bottom + CELL_PADDING, ruleColor);
  return bottom + 2 * CELL_PADDING;
}

/** Draws the lines under headings that repeat on each page, and returns the y coordinate below. */
export async function drawLineTable(pdf: Pdf, view: DocumentView, top: number): Promise<number> {
  const headings: TableRow = {
    description: 'Description',
    qty: 'Quantity',
    unitPrice: 'Unit price',
    taxRate: 'Tax',
    amount: view.amountHeading,
  };
  let y = drawRow(pdf, headings, top, 'label', COLORS.ink);
  await processInSlices(view.lines, (line) => {
    const height = measureText(pdf, line.description, 'body', getDescriptionWidth(pdf));
    if (!fitsOnPage(pdf, y, height + CELL_PADDING)) {
      y = drawRow(pdf, headings, pdf.addPage().y, 'label', COLORS.ink);
    }
    y = drawRow(pdf, line, y, 'body');
  });
  return y;
}
