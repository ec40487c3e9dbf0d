import { hash } from 'node:crypto';
import {
  type ApiUser,
  createAcceptedAgreement,
  createFundedAgreement,
  createPdfOfSize,
  createPhotoPdf,
  createSampleImage,
  createSamplePdf,
  getMilestone,
  readBody,
  type Scenario,
  startTestStack,
  type TestStack,
} from '@tramo/dev-stack';
import { MAX_EVIDENCE_BYTES } from '@tramo/domain';
import type { Evidence } from '@tramo/domain/schemas';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let stack: TestStack;
let funded: Scenario;

beforeAll(async () => {
  stack = await startTestStack({ environment: { EVIDENCE_QUOTA_BYTES: String(2.5 * MAX_EVIDENCE_BYTES) } });
  funded = await createFundedAgreement(stack);
});
afterAll(() => stack.stop());

function postFile(file: File, { provider, agreement } = funded) {
  const form = new FormData();
  form.append('file', file);
  return provider.http.post(`/milestones/${getMilestone(agreement).id}/evidence`, form);
}

function downloadFile(user: ApiUser, { fileUrl }: Evidence) {
  return user.http.get<Buffer>(fileUrl, { responseType: 'arraybuffer' });
}

function createFile(content: Buffer | string, name = 'photo.jpg') {
  return new File([new Uint8Array(Buffer.from(content))], name, { type: 'image/jpeg' });
}

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Uploads `jpeg` inside a PDF, and returns the image that the stored PDF embeds. */
async function uploadInPdf(jpeg: Buffer) {
  const { data } = await downloadFile(funded.provider, await readBody(postFile(await createPhotoPdf(jpeg))));
  const start = data.indexOf(jpeg.subarray(0, 4));
  return sharp(data.subarray(start, start + jpeg.length));
}

describe('uploading', () => {
  it('takes the type from the bytes, not from the name or the declared type', async () => {
    const { data } = await postFile(createFile(await createImage(8, 8).png().toBuffer(), 'Diseño.jpg'));

    expect(data).toMatchObject({ mime: 'image/png', fileName: 'Diseño.png' });
  });

  it.each([
    ['HTML', '<html><script>alert(1)</script></html>'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['a truncated archive', 'PK\x03\x04'],
  ])('refuses %s named .jpg', async (_description, content) => {
    expect((await postFile(createFile(content))).data).toMatchObject({
      statusCode: 422,
      code: 'unsupported_file',
    });
  });

  it.each([
    ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
    ['empty', ''],
  ])('says that a file named .jpg is %s', async (cause, content) => {
    expect((await postFile(createFile(content))).data).toMatchObject({
      statusCode: 422,
      message: expect.stringContaining(cause),
    });
  });

  it('refuses a truncated PDF', async () => {
    const pdf = await createSamplePdf();

    expect((await postFile(new File([pdf.slice(0, Math.floor(pdf.size / 2))], pdf.name))).data.code).toBe(
      'damaged_pdf',
    );
  });

  it('scales a rotated 50-megapixel camera photo down to 4,000 pixels', async () => {
    const photo = await createImage(8160, 6120)
      .withMetadata({ orientation: 6 })
      .jpeg({ optimizeCoding: false })
      .toBuffer();

    const { data } = await downloadFile(funded.provider, await readBody(postFile(createFile(photo))));

    expect(await sharp(data).metadata()).toMatchObject({ width: 3000, height: 4000 });
  });

  it('refuses a truncated image', async () => {
    const jpeg = await createImage(800, 800).jpeg().toBuffer();

    expect((await postFile(createFile(jpeg.subarray(0, jpeg.length / 2)))).data.code).toBe('damaged_image');
  });

  it.each(['jpeg', 'png', 'webp'] as const)('removes the location from a %s image', async (format) => {
    const photo = await createImage(40, 20)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .toFormat(format)
      .toBuffer();
    expect(await sharp(photo).metadata()).toHaveProperty('exif');

    const { data } = await downloadFile(funded.provider, await readBody(postFile(createFile(photo))));

    const metadata = await sharp(data).metadata();
    expect(metadata.format).toBe(format);
    expect(metadata).not.toHaveProperty('exif');
  });

  it('removes the EXIF location from a photo inside a PDF, and keeps its pixels', async () => {
    const photo = await createImage(40, 20)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .jpeg()
      .toBuffer();

    const stored = await uploadInPdf(photo);

    expect(await stored.metadata()).not.toHaveProperty('exif');
    expect(await stored.raw().toBuffer()).toEqual(await sharp(photo).raw().toBuffer());
  });

  it('removes XMP coordinates from a PDF', async () => {
    const xmp = '<rdf:Description exif:GPSLatitude="51,30.53N"><exif:GPSLongitude>0,7.6W</exif:GPSLongitude>';

    const stored = await uploadInPdf(await createImage(40, 20).withXmp(xmp).jpeg().toBuffer());

    expect((await stored.metadata()).xmpAsString).toMatch(/GPSLatitude=" +"><exif:GPSLongitude> +</);
  });

  it('keeps every byte of a PDF whose photo has metadata but no location', async () => {
    const pdf = await createPhotoPdf(
      await createImage(40, 20)
        .withExif({ IFD0: { Make: 'Scanner' } })
        .jpeg()
        .toBuffer(),
    );

    const { data } = await downloadFile(funded.provider, await readBody(postFile(pdf)));

    expect(data).toEqual(Buffer.from(await pdf.arrayBuffer()));
  });

  it('keeps a rotated photo upright', async () => {
    const photo = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { data } = await downloadFile(funded.provider, await readBody(postFile(createFile(photo))));

    expect(await sharp(data).metadata()).toMatchObject({ width: 20, height: 40 });
  });

  it.each([
    [4001, 4000],
    [16_001, 1],
  ])('refuses an image of %i × %i pixels', async (width, height) => {
    const response = await postFile(createFile(await createImage(width, height).png().toBuffer()));

    expect(response.data).toMatchObject({ statusCode: 422, code: 'image_too_large' });
  });

  it.each([1, MAX_EVIDENCE_BYTES])('refuses a file that is %i bytes over 10 MB', async (excessBytes) => {
    const response = await postFile(createPdfOfSize(MAX_EVIDENCE_BYTES + excessBytes));

    expect(response.data).toMatchObject({ statusCode: 413, message: 'A file can be at most 10 MB.' });
  });

  it('enforces the quota on concurrent uploads', async () => {
    const scenario = await createFundedAgreement(stack);

    const responses = await Promise.all(
      [1, 2, 3].map(() => postFile(createPdfOfSize(MAX_EVIDENCE_BYTES), scenario)),
    );

    expect(responses.flatMap(({ data }) => data.code ?? [])).toEqual(['quota_exceeded']);
  });

  it('is refused before the funds are protected', async () => {
    const response = await postFile(await createSamplePdf(), await createAcceptedAgreement(stack));

    expect(response.data).toMatchObject({ statusCode: 409, code: 'evidence_not_accepted' });
  });
});

describe('downloading', () => {
  it('returns a PDF of exactly 10 MB unchanged', async () => {
    const file = createPdfOfSize(MAX_EVIDENCE_BYTES);
    const evidence = await readBody(postFile(file));

    const { data } = await downloadFile(funded.provider, evidence);

    const expectedHash = hash('sha256', Buffer.from(await file.arrayBuffer()));
    expect([evidence.sha256, hash('sha256', data)]).toEqual([expectedHash, expectedHash]);
  });

  it('sends a file as an attachment that a browser neither runs nor caches', async () => {
    const evidence = await readBody(postFile(await createSamplePdf('usage guide.pdf')));

    expect((await downloadFile(funded.provider, evidence)).headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="usage guide.pdf"',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it('uses the error shape for a failure before the first byte', async ({ onTestFinished }) => {
    const { fileUrl } = await readBody(postFile(await createSamplePdf()));
    await stack.database.query('ALTER TABLE evidence_chunks RENAME TO missing_chunks');
    onTestFinished(async () => {
      await stack.database.query('ALTER TABLE missing_chunks RENAME TO evidence_chunks');
    });

    const { data } = await funded.provider.http.get(fileUrl);

    expect(data).toMatchObject({ statusCode: 500, code: 'internal_error' });
  });

  it('fails a download whose last chunks are missing', async () => {
    const evidence = await readBody(postFile(createPdfOfSize(600_000)));
    await stack.database.query('DELETE FROM evidence_chunks WHERE evidence_id = $1 AND index > 0', [
      evidence.id,
    ]);

    await expect(downloadFile(funded.provider, evidence)).rejects.toThrow();

    await expect.poll(() => stack.server.outputLines.join('\n')).toContain('has 262144 of 600000 bytes');
  });

  it('hides a staged file from the other party', async () => {
    const evidence = await readBody(postFile(await createSampleImage()));

    expect((await downloadFile(funded.client, evidence)).status).toBe(404);
  });
});

describe('deleting', () => {
  it('removes a staged file', async () => {
    const evidence = await readBody(postFile(await createSamplePdf()));

    await readBody(funded.provider.http.delete(evidence.fileUrl));

    expect((await downloadFile(funded.provider, evidence)).status).toBe(404);
  });

  it('removes abandoned files after a day, and keeps cited ones', async () => {
    const abandoned = await readBody(postFile(await createSamplePdf()));
    const cited = await readBody(postFile(await createSampleImage()));
    const delivery = { note: 'Done.', evidenceIds: [cited.id] };
    await readBody(
      funded.provider.http.post(`/milestones/${getMilestone(funded.agreement).id}/delivery`, delivery),
    );
    await stack.database.query(`UPDATE evidence SET created_at = created_at - interval '25 hours'`);

    // The hourly task also runs when a process starts.
    await stack.addServer();

    await expect.poll(async () => (await downloadFile(funded.provider, abandoned)).status).toBe(404);
    expect((await downloadFile(funded.provider, cited)).status).toBe(200);
  });
});
