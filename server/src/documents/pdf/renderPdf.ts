import { buffer as readBuffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sumBy } from '@daycomb/core/collections';
import sharp from 'sharp';
import type { ServerContext } from '../../context';
import { openMedia } from '../../media/objects';
import { createDocumentView, type DocumentView, type LabelledValue } from '../documentView';
import type { DocumentDetails } from '../readDocument';
import {
  COLORS,
  createPdf,
  drawNumber,
  drawRule,
  drawText,
  getContentWidth,
  MARGIN,
  measureText,
  reserveHeight,
  type Pdf,
} from './canvas';
import { drawHeader } from './header';
import { drawLineTable } from './lineTable';

const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN', 'PHP', 'CLP', 'COP'];
const LOGO_PIXELS = { width: 680, height: 240, fit: 'inside', withoutEnlargement: true } as const;
const TOTALS_VALUE_WIDTH = 90;
const SECTION_GAP = 16;
const SECTION_LABEL_HEIGHT = 14;
/** A taller block is split between pages rather than moved whole to the next. */
const MAX_UNBROKEN_HEIGHT = 240;

export interface PdfFile {
  filename: string;
  content: Buffer;
  contentType: 'application/pdf';
}

/** A JPEG, which pdfkit embeds without decoding it. */
async function readLogo(context: ServerContext, logoKey: string): Promise<Buffer | undefined> {
  const media = await openMedia(context, logoKey);
  if (!media) return undefined;
  return sharp(await readBuffer(media.content))
    .resize(LOGO_PIXELS)
    .flatten({ background: 'white' })
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

function getTotalsRowHeight({ isEmphasized }: LabelledValue): number {
  return isEmphasized ? 32 : 19;
}

function drawTotals(pdf: Pdf, { totals }: DocumentView, top: number): number {
  const labelWidth = getContentWidth(pdf) - TOTALS_VALUE_WIDTH;
  const labelBox = { x: MARGIN, width: labelWidth - SECTION_GAP, align: 'right' } as const;
  const valueBox = { x: MARGIN + labelWidth, width: TOTALS_VALUE_WIDTH };
  let y = reserveHeight(
    pdf,
    top + 4,
    Math.min(sumBy(totals, getTotalsRowHeight), MAX_UNBROKEN_HEIGHT),
  );
  for (const row of totals) {
    y = reserveHeight(pdf, y, getTotalsRowHeight(row));
    if (row.isEmphasized) drawRule(pdf, pdf.page.width / 2, y + 1, COLORS.ink);
    const textY = row.isEmphasized ? y + 8 : y;
    drawText(pdf, row.label, row.isEmphasized ? 'strong' : 'muted', { ...labelBox, y: textY });
    drawNumber(pdf, row.value, row.isEmphasized ? 'strong' : 'body', { ...valueBox, y: textY });
    y += getTotalsRowHeight(row);
  }
  return y;
}

function drawSections(pdf: Pdf, { sections }: DocumentView, top: number): void {
  const box = { x: MARGIN, width: getContentWidth(pdf) };
  let y = top;
  for (const { label, value } of sections) {
    const height = SECTION_LABEL_HEIGHT + measureText(pdf, value, 'body', box.width);
    y = reserveHeight(pdf, y + SECTION_GAP, Math.min(height, MAX_UNBROKEN_HEIGHT));
    drawText(pdf, label, 'label', { ...box, y });
    y = drawText(pdf, value, 'body', { ...box, y: y + SECTION_LABEL_HEIGHT });
  }
}

function drawFooters(pdf: Pdf, { title, number }: DocumentView): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    // Text inside the bottom margin would otherwise start another page.
    pdf.page.margins.bottom = 0;
    const box = { x: MARGIN, y: pdf.page.height - MARGIN + 6, width: getContentWidth(pdf) };
    drawText(pdf, `${title} ${number}`, 'label', box);
    drawText(pdf, `Page ${pageIndex + 1} of ${pageCount}`, 'label', { ...box, align: 'right' });
  }
}

export async function renderPdf(
  context: ServerContext,
  details: DocumentDetails,
): Promise<PdfFile> {
  const view = createDocumentView(details);
  const logo = details.logoKey ? await readLogo(context, details.logoKey) : undefined;
  const pdf = createPdf(LETTER_PAPER_CURRENCIES.includes(view.currency) ? 'LETTER' : 'A4', {
    Title: `${view.title} ${view.number}`,
    Author: view.seller.name,
    Creator: 'Daycomb',
  });

  // Each part yields to the event loop: an account export draws PDFs one after another.
  const headerBottom = drawHeader(pdf, view, logo);
  await yieldToEventLoop();
  const tableBottom = await drawLineTable(pdf, view, headerBottom);
  drawSections(pdf, view, drawTotals(pdf, view, tableBottom));
  drawFooters(pdf, view);
  await yieldToEventLoop();
  pdf.end();
  const content = await readBuffer(pdf);
  return { filename: `${view.number}.pdf`, content, contentType: 'application/pdf' };
}
