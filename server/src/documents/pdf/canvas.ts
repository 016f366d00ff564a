import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';
import PdfDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 48;
const BOTTOM_MARGIN = 64;

export const COLORS = {
  ink: '#0B004F',
  text: '#1C1B29',
  muted: '#5C5A73',
  rule: '#DDDAEF',
  tint: '#F3F1FF',
};

/** Given a file, pdfkit would decode its layout tables again for every PDF. */
function readFont(weight: string): PDFKit.Mixins.PDFFontSource {
  const moduleName = `@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`;
  const font = parseFont(readFileSync(createRequire(import.meta.url).resolve(moduleName)));
  // pdfkit accepts a fontkit font, but @types/pdfkit does not list it.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

const FONTS = { regular: readFont('400Regular'), semibold: readFont('600SemiBold') };

const TEXT_STYLES = {
  title: { font: 'semibold', size: 24, color: COLORS.ink },
  headline: { font: 'semibold', size: 16, color: COLORS.ink },
  strong: { font: 'semibold', size: 11, color: COLORS.ink },
  body: { font: 'regular', size: 9.5, color: COLORS.text },
  muted: { font: 'regular', size: 9.5, color: COLORS.muted },
  label: { font: 'regular', size: 8, color: COLORS.muted },
} as const;

export type TextStyle = keyof typeof TEXT_STYLES;

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'right';
}

export function createPdf(size: 'A4' | 'LETTER', info: PDFKit.DocumentInfo): Pdf {
  const margins = { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN };
  return new PdfDocument({ size, margins, info, lang: 'en', displayTitle: true, bufferPages: true })
    .registerFont('regular', FONTS.regular)
    .registerFont('semibold', FONTS.semibold);
}

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}

function selectFont(pdf: Pdf, style: TextStyle): Pdf {
  return pdf.font(TEXT_STYLES[style].font).fontSize(TEXT_STYLES[style].size);
}

/** The font has no glyph for a tab or any other control character. */
function replaceControlCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\n]/gu, ' ');
}

export function measureText(pdf: Pdf, text: string, style: TextStyle, width: number): number {
  return selectFont(pdf, style).heightOfString(replaceControlCharacters(text), { width });
}

/** Wraps `text`, onto further pages if needed, and returns the y coordinate below it. */
export function drawText(pdf: Pdf, text: string, style: TextStyle, box: TextBox): number {
  selectFont(pdf, style)
    .fillColor(TEXT_STYLES[style].color)
    .text(replaceControlCharacters(text), box.x, box.y, { width: box.width, align: box.align });
  return pdf.y;
}

/** Right-aligned on one line. A number too wide for `box` is made smaller, never wrapped. */
export function drawNumber(pdf: Pdf, text: string, style: TextStyle, box: TextBox): void {
  const { size, color } = TEXT_STYLES[style];
  const naturalWidth = selectFont(pdf, style).widthOfString(text);
  const scale = Math.min(1, box.width / naturalWidth);
  pdf
    .fontSize(size * scale)
    .fillColor(color)
    .text(text, box.x + box.width - naturalWidth * scale, box.y + size * (1 - scale), {
      lineBreak: false,
    });
}

/** Draws a horizontal line from `x` to the right margin. */
export function drawRule(pdf: Pdf, x: number, y: number, color = COLORS.rule): void {
  pdf
    .moveTo(x, y)
    .lineTo(pdf.page.width - MARGIN, y)
    .lineWidth(0.6)
    .stroke(color);
}

export function fitsOnPage(pdf: Pdf, y: number, height: number): boolean {
  return y + height <= pdf.page.maxY();
}

/** Returns `y` if `height` fits below it, and otherwise the top of a new page. */
export function reserveHeight(pdf: Pdf, y: number, height: number): number {
  return fitsOnPage(pdf, y, height) ? y : pdf.addPage().y;
}

/** Decodes the fonts' tables and common glyphs, which would otherwise block during the first PDF. */
export function preloadFonts(): void {
  const printableAscii = String.fromCharCode(
    ...Array.from({ length: 95 }, (_, index) => 32 + index),
  );
  const pdf = createPdf('A4', {});
  const box = { x: MARGIN, y: MARGIN, width: getContentWidth(pdf) };
  drawText(pdf, printableAscii, 'body', box);
  drawText(pdf, printableAscii, 'strong', box);
  pdf.end();
}
