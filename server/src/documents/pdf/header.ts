import type { DocumentView } from '../documentView';
import { COLORS, drawNumber, drawText, getContentWidth, MARGIN, type Pdf } from './canvas';

const LOGO_WIDTH = 170;
const LOGO_HEIGHT = 60;
const SECTION_GAP = 26;
const SUMMARY_HEIGHT = 58;
const SUMMARY_PADDING = 14;
const FACT_WIDTH = 112;

function drawTitle(pdf: Pdf, view: DocumentView, logo: Buffer | undefined): number {
  const width = getContentWidth(pdf) / 2;
  const box = { x: MARGIN + width, width, align: 'right' } as const;
  const titleBottom = drawText(pdf, view.title, 'title', { ...box, y: MARGIN - 8 });
  const reference = [view.statusLabel?.toUpperCase(), view.number].filter(Boolean).join('  |  ');
  const referenceBottom = drawText(pdf, reference, 'strong', { ...box, y: titleBottom + 2 });

  if (logo) pdf.image(logo, MARGIN, MARGIN, { fit: [LOGO_WIDTH, LOGO_HEIGHT] });
  const brandBottom = logo
    ? MARGIN + LOGO_HEIGHT
    : drawText(pdf, view.seller.name, 'headline', { x: MARGIN, y: MARGIN, width });
  return Math.max(referenceBottom, brandBottom);
}

function drawParties(pdf: Pdf, { seller, buyer }: DocumentView, y: number): number {
  const columnWidth = getContentWidth(pdf) / 2;
  const bottoms = Object.entries({ From: seller, To: buyer }).map(([label, party], index) => {
    const box = { x: MARGIN + index * columnWidth, width: columnWidth - SECTION_GAP };
    const labelBottom = drawText(pdf, label, 'label', { ...box, y });
    const nameBottom = drawText(pdf, party.name, 'strong', { ...box, y: labelBottom + 2 });
    return drawText(pdf, party.details, 'muted', { ...box, y: nameBottom + 2 });
  });
  return Math.max(...bottoms);
}

function drawSummary(pdf: Pdf, { facts, headline }: DocumentView, y: number): number {
  const contentWidth = getContentWidth(pdf);
  pdf.roundedRect(MARGIN, y, contentWidth, SUMMARY_HEIGHT, 5).fill(COLORS.tint);
  for (const [index, { label, value }] of facts.entries()) {
    const box = { x: MARGIN + SUMMARY_PADDING + index * FACT_WIDTH, width: FACT_WIDTH };
    drawText(pdf, label, 'label', { ...box, y: y + 13 });
    drawText(pdf, value, 'body', { ...box, y: y + 30 });
  }

  const factsWidth = facts.length * FACT_WIDTH;
  const box = {
    x: MARGIN + SUMMARY_PADDING + factsWidth,
    width: contentWidth - 2 * SUMMARY_PADDING - factsWidth,
  };
  drawText(pdf, headline.label, 'label', { ...box, y: y + 13, align: 'right' });
  drawNumber(pdf, headline.value, 'headline', { ...box, y: y + 24 });
  return y + SUMMARY_HEIGHT;
}

/** Draws everything above the lines, and returns the y coordinate at which they start. */
export function drawHeader(pdf: Pdf, view: DocumentView, logo: Buffer | undefined): number {
  const titleBottom = drawTitle(pdf, view, logo);
  const partiesBottom = drawParties(pdf, view, titleBottom + SECTION_GAP);
  return drawSummary(pdf, view, partiesBottom + SECTION_GAP) + SECTION_GAP;
}
