// Made-up paperwork for the sample traveller, drawn here.
import { PDFDocument, type PDFPage, rgb, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

const A4: [number, number] = [595, 842];
const MARGIN = 48;
const [INK, GREY, WHITE] = [rgb(0.09, 0.09, 0.11), rgb(0.4, 0.42, 0.45), rgb(1, 1, 1)];

export type Paper = {
  issuer: string;
  heading: string;
  colour: [red: number, green: number, blue: number];
  facts: Record<string, string>;
  /** The headings of any further pages. */
  more?: string[];
};

function drawBars(page: PDFPage, text: string, y: number): void {
  let x = MARGIN;
  for (const byte of Buffer.from(text.padEnd(56, text).slice(0, 56))) {
    const width = 1 + (byte % 3);
    page.drawRectangle({ x, y, width, height: 54, color: INK });
    x += width + 1 + ((byte >> 2) % 3);
  }
}

export async function drawPdf({ issuer, heading, colour, facts, more = [] }: Paper): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const [plain, bold] = [StandardFonts.Helvetica, StandardFonts.HelveticaBold].map((name) =>
    pdf.embedStandardFont(name),
  );
  for (const [index, title] of [heading, ...more].entries()) {
    const page = pdf.addPage(A4);
    page.drawRectangle({ x: 0, y: 722, width: A4[0], height: 120, color: rgb(...colour) });
    page.drawText(issuer.toUpperCase(), { x: MARGIN, y: 794, size: 13, font: bold, color: WHITE });
    page.drawText(title, { x: MARGIN, y: 752, size: 28, font: bold, color: WHITE });
    Object.entries(facts).forEach(([label, value], at) => {
      const [x, y] = [MARGIN + (at % 2) * 260, 672 - Math.floor(at / 2) * 68];
      page.drawText(label, { x, y, size: 12, font: plain, color: GREY });
      page.drawText(value, { x, y: y - 24, size: 18, font: bold, color: INK });
    });
    drawBars(page, title + issuer, 410);
    page.drawText(`A sample, not a real document. Page ${index + 1}`, {
      x: MARGIN,
      y: MARGIN,
      size: 10,
      font: plain,
      color: GREY,
    });
  }
  return pdf.save();
}

/** A card lying on a table, as a JPEG. */
export function drawPhoto({ issuer, heading, colour, facts }: Paper): Promise<Uint8Array> {
  const ink = `rgb(${colour.map((part) => Math.round(part * 255)).join()})`;
  const lines = Object.entries(facts).map(([label, value], at) => {
    const [x, y] = [170 + (at % 2) * 640, 520 + Math.floor(at / 2) * 170];
    return `<text x="${x}" y="${y}" font-size="34" fill="#666">${label}</text>
      <text x="${x}" y="${y + 60}" font-size="48" font-weight="bold">${value}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" font-family="sans-serif">
    <rect width="1600" height="1200" fill="#8a7660"/>
    <g transform="rotate(-1.5 800 600)">
      <rect x="100" y="130" width="1400" height="940" rx="28" fill="#fbf3d5"/>
      <text x="170" y="260" font-size="36" font-weight="bold" fill="${ink}">${issuer.toUpperCase()}</text>
      <text x="170" y="350" font-size="68" font-weight="bold" fill="${ink}">${heading}</text>
      <rect x="170" y="400" width="1260" height="5" fill="${ink}"/>
      ${lines.join('')}
      <circle cx="1300" cy="910" r="110" fill="none" stroke="${ink}" stroke-width="8" opacity="0.6"/>
      <text x="1300" y="924" font-size="40" font-weight="bold" text-anchor="middle" fill="${ink}" opacity="0.6">SAMPLE</text>
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
