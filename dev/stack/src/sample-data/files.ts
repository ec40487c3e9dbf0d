import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

/** Draws a café logo as a PNG file. */
export async function createSampleImage(
  name = 'logo.png',
  background = '#F3E4CF',
  foreground = '#7A3E1D',
): Promise<File> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" viewBox="0 0 90 90">
    <rect width="90" height="90" fill="${background}"/>
    <path d="M28 36h28v12a12 12 0 0 1-12 12h-4a12 12 0 0 1-12-12z" fill="${foreground}"/>
    <path d="M56 39h2a5.5 5.5 0 0 1 0 11h-3M26 65h34M37 31c-3-4 3-4 0-8M47 31c-3-4 3-4 0-8"
      fill="none" stroke="${foreground}" stroke-width="3" stroke-linecap="round"/>
  </svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return new File([new Uint8Array(png)], name, { type: 'image/png' });
}

export async function createSamplePdf(name = 'guide.pdf', text = 'Usage guide'): Promise<File> {
  const document = await PDFDocument.create();
  document.addPage().drawText(text, { x: 60, y: 760, size: 18, lineHeight: 30 });
  return new File([new Uint8Array(await document.save())], name, { type: 'application/pdf' });
}
