import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import type { FileReply } from '@flexshift/contract/core/route';

export interface PdfColumn {
  title: string;
  /** Its part of the page's width, against the other columns'. The default is 1. */
  share?: number;
  align?: 'left' | 'right';
}

export interface PdfTable {
  columns: PdfColumn[];
  rows: string[][];
  /** Bold rows at the end. */
  totals?: string[][];
}

export type PdfBlock =
  | { heading: string }
  | { text: string }
  | { facts: [label: string, value: string][] }
  | { table: PdfTable };

export interface Pdf {
  fileName: string;
  title: string;
  subtitle?: string;
  blocks: PdfBlock[];
}

type Page = PDFKit.PDFDocument;

// The standard PDF fonts hold Western European letters only.
const FONTS = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};
const INK = { text: '#111827', quiet: '#4B5563', rule: '#E5E7EB' };
const MARGIN = 48;
const CELL_GAP = 8;
const ROW_PADDING = 4;
const BODY_SIZE = 9.5;
const FACT_COLUMNS: PdfColumn[] = [{ title: '' }, { title: '', share: 2.5 }];

function write(page: Page, text: string, font: keyof typeof FONTS, size: number): void {
  page.font(font).fontSize(size).text(text, MARGIN, page.y);
}

/** Starts a new page unless this much room is left, and says whether it did. */
function turnPageFor(page: Page, height: number): boolean {
  const isFull = page.y + height > page.page.maxY();
  if (isFull) page.addPage();
  return isFull;
}

function drawRow(
  page: Page,
  columns: PdfColumn[],
  cells: string[],
  style: { font: keyof typeof FONTS; ruled: boolean; onNewPage?: () => void },
): void {
  const right = page.page.width - MARGIN;
  const shares = columns.reduce((total, { share = 1 }) => total + share, 0);
  const unit = (right - MARGIN - CELL_GAP * (columns.length - 1)) / shares;
  const laidOut = columns.map(({ share = 1, align = 'left' }, index) => ({
    text: cells[index] ?? '',
    options: { width: share * unit, align },
  }));
  page.font(style.font).fontSize(BODY_SIZE);
  const height =
    Math.max(...laidOut.map(({ text, options }) => page.heightOfString(text, options))) +
    ROW_PADDING * (style.ruled ? 2 : 1);
  if (turnPageFor(page, height)) style.onNewPage?.();

  const top = page.y;
  let left = MARGIN;
  for (const { text, options } of laidOut) {
    page.font(style.font).text(text, left, top + ROW_PADDING, options);
    left += options.width + CELL_GAP;
  }
  page.y = top + height;
  if (style.ruled) page.moveTo(MARGIN, page.y).lineTo(right, page.y).stroke(INK.rule);
}

function drawTable(page: Page, { columns, rows, totals = [] }: PdfTable): void {
  const titles = columns.map(({ title }) => title);
  const drawTitles = (): void => drawRow(page, columns, titles, { font: 'bold', ruled: true });
  const style = { ruled: true, onNewPage: drawTitles };
  turnPageFor(page, 5 * BODY_SIZE);
  drawTitles();
  for (const cells of rows) drawRow(page, columns, cells, { ...style, font: 'regular' });
  for (const cells of totals) drawRow(page, columns, cells, { ...style, font: 'bold' });
}

function drawBlock(page: Page, block: PdfBlock): void {
  page.y += 'heading' in block ? 16 : 6;
  if ('heading' in block) {
    turnPageFor(page, 8 * BODY_SIZE);
    write(page, block.heading, 'bold', 12);
  } else if ('text' in block) {
    write(page, block.text, 'regular', BODY_SIZE);
  } else if ('facts' in block) {
    for (const fact of block.facts)
      drawRow(page, FACT_COLUMNS, fact, { font: 'regular', ruled: false });
  } else {
    drawTable(page, block.table);
  }
}

function numberPages(page: Page): void {
  const { count } = page.bufferedPageRange();
  for (let index = 0; count > 1 && index < count; index++) {
    page.switchToPage(index);
    page.font('regular').fontSize(8).fillColor(INK.quiet);
    page.text(`Page ${index + 1} of ${count}`, MARGIN, page.page.maxY() + 16, { lineBreak: false });
  }
}

/** An A4 document of headings, paragraphs, facts and tables, whose titles repeat on each page. */
export async function writePdf({ fileName, title, subtitle, blocks }: Pdf): Promise<FileReply> {
  // Loaded on first use, so that it adds nothing to the server's start.
  const { default: Document } = await import('pdfkit');
  const page = new Document({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: 'en-GB',
    info: { Title: title },
  });
  const { resolve } = createRequire(import.meta.url);
  for (const [name, file] of Object.entries(FONTS)) page.registerFont(name, resolve(file));

  page.fillColor(INK.text).lineWidth(0.5);
  write(page, title, 'bold', 20);
  if (subtitle) write(page, subtitle, 'regular', 11);
  for (const block of blocks) drawBlock(page, block);
  numberPages(page);
  page.end();
  return { fileName, contentType: 'application/pdf', bytes: await buffer(page) };
}
