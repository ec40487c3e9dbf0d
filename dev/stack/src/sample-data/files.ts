import { randomBytes } from 'node:crypto';
import { drawObject, PDFDocument, PDFHexString, scale } from 'pdf-lib';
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

/** Returns a PDF that embeds `jpeg` unchanged, metadata included, as photo-to-PDF converters do. */
export async function createPhotoPdf(jpeg: Buffer): Promise<File> {
  const document = await PDFDocument.create();
  document.addPage().drawImage(await document.embedJpg(new Uint8Array(jpeg)));
  return new File([new Uint8Array(await document.save())], 'photo.pdf', { type: 'application/pdf' });
}

/** Returns random bytes between a PDF's start and end markers, which is all that the server checks. */
export function createPdfOfSize(sizeBytes: number): File {
  const [header, trailer] = ['%PDF-1.7\n', '\n%%EOF\n'];
  return new File([header, randomBytes(sizeBytes - header.length - trailer.length), trailer], 'large.pdf');
}

/** Returns a PDF whose page is one gray image in CCITT Group 4, the encoding that document scanners use. */
export async function createScannedPdf(name = 'scan.pdf'): Promise<File> {
  const document = await PDFDocument.create();
  // Each set bit encodes one blank row, whose color the palette sets to gray.
  const image = document.context.stream(new Uint8Array(8).fill(0xff), {
    Subtype: 'Image',
    Width: 64,
    Height: 64,
    ColorSpace: ['Indexed', 'DeviceGray', 1, PDFHexString.of('8080')],
    BitsPerComponent: 1,
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: 64 },
  });
  const page = document.addPage([64, 64]);
  page.pushOperators(
    scale(64, 64),
    drawObject(page.node.newXObject('Scan', document.context.register(image))),
  );
  return new File([new Uint8Array(await document.save())], name, { type: 'application/pdf' });
}
