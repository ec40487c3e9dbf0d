import { readFile, writeFile } from 'node:fs/promises';
import pLimit from 'p-limit';

type ByteRange = [start: number, end: number];

/** A JPEG's EXIF segment is the APP1 marker, a 16-bit length that counts itself, this identifier and the tags. */
const EXIF_IDENTIFIER = 'Exif\0\0';
const APP1_MARKER = '\xff\xe1';
/** The tag that points to the GPS directory (0x8825) and its type (4), in each byte order. */
const GPS_POINTER_TAGS = ['\x88\x25\x00\x04', '\x25\x88\x04\x00'];
/** Matches an attribute or an element, such as `exif:GPSLatitude="51,30.53N"`, and captures its value. */
const XMP_COORDINATE = /:GPS(?:Latitude|Longitude|Altitude)(?:=["']|>)([-+\d.,/NSEW]{1,40})/gi;
const SPACE = 0x20;

/** A file is in memory whole, so one at a time bounds the server's memory. */
const limitConcurrency = pLimit(1);

/**
 * Overwrites the GPS metadata of the PDF at `path` and of its embedded JPEGs. No offset changes, and a PDF
 * without such metadata keeps every byte, so its digital signatures stay valid. Nothing is decompressed.
 */
export function erasePdfLocation(path: string): Promise<void> {
  return limitConcurrency(async () => {
    const pdf = await readFile(path);
    let hasLocation = false;
    for (const [start, end] of findLocations(pdf)) {
      pdf.fill(SPACE, start, end);
      hasLocation = true;
    }
    if (hasLocation) await writeFile(path, pdf);
  });
}

/** Yields each XMP coordinate, and the whole content of each EXIF segment that has GPS tags. */
function* findLocations(pdf: Buffer): Generator<ByteRange> {
  const text = pdf.toString('latin1');
  for (const { 0: match, 1: value = '', index } of text.matchAll(XMP_COORDINATE)) {
    const end = index + match.length;
    yield [end - value.length, end];
  }

  let start = text.indexOf(EXIF_IDENTIFIER, 4);
  while (start !== -1) {
    const length = text.startsWith(APP1_MARKER, start - 4) ? pdf.readUInt16BE(start - 2) - 2 : 0;
    const content = text.slice(start, start + length);
    if (GPS_POINTER_TAGS.some((tag) => content.includes(tag))) yield [start, start + content.length];
    start = text.indexOf(EXIF_IDENTIFIER, start + content.length + 1);
  }
}
