import { MAX_EVIDENCE_BYTES } from '@tramo/domain';

import { registerFakeServices } from '../../test/fake-services';
import { pickEvidence } from './pick-evidence';

function stubPicker(names: string[], sizeBytes: number, convertedSizeBytes = 1000) {
  const services = registerFakeServices();
  services.filePicker.pick.mockResolvedValue(
    names.map((name) => ({
      uri: name,
      name,
      mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg',
      sizeBytes,
    })),
  );
  services.filePicker.compressImage.mockResolvedValue({ uri: 'converted', sizeBytes: convertedSizeBytes });
  return services;
}

it.each(['IMG_1.jpg', 'IMG_1.HEIC'])('re-encodes %s whatever its name says', async (name) => {
  stubPicker([name], 500);

  const { files } = await pickEvidence('photos', 5);

  expect(files).toEqual([{ uri: 'converted', name: 'IMG_1.jpg', mimeType: 'image/jpeg', sizeBytes: 1000 }]);
});

it('keeps a PNG in a format with transparency', async () => {
  stubPicker(['logo.png'], 500);

  expect((await pickEvidence('photos', 5)).files).toMatchObject([
    { name: 'logo.png', mimeType: 'image/png' },
  ]);
});

it('converts a PNG to JPEG when it is still too large after resizing', async () => {
  const oversizedPng = { uri: 'png', sizeBytes: MAX_EVIDENCE_BYTES + 1 };
  stubPicker(['wall.png'], 500).filePicker.compressImage.mockResolvedValueOnce(oversizedPng);

  expect((await pickEvidence('photos', 5)).files).toMatchObject([
    { name: 'wall.jpg', mimeType: 'image/jpeg' },
  ]);
});

it('refuses a photo that grows past the limit when converted', async () => {
  stubPicker(['wall.heic'], 500, MAX_EVIDENCE_BYTES + 1);

  expect(await pickEvidence('photos', 5)).toEqual({ files: [], errors: ['wall.heic is larger than 10 MB.'] });
});

it('accepts an oversized photo that shrinks to the limit', async () => {
  stubPicker(['wall.png'], 3 * MAX_EVIDENCE_BYTES, MAX_EVIDENCE_BYTES);

  expect((await pickEvidence('photos', 5)).files).toHaveLength(1);
});

it('refuses an oversized PDF', async () => {
  stubPicker(['brief.pdf'], MAX_EVIDENCE_BYTES + 1);

  expect((await pickEvidence('pdf', 5)).errors).toEqual(['brief.pdf is larger than 10 MB.']);
});

it('keeps the other files when one cannot be decoded', async () => {
  stubPicker(['a.jpg', 'b.jpg'], 500).filePicker.compressImage.mockRejectedValueOnce(new Error('Corrupt'));

  expect(await pickEvidence('photos', 5)).toMatchObject({
    files: [{ name: 'b.jpg' }],
    errors: ['We couldn’t read a.jpg. Choose another file.'],
  });
});

it('reports the files beyond maxCount', async () => {
  stubPicker(['a.pdf', 'b.pdf', 'c.pdf'], 500);

  expect((await pickEvidence('pdf', 2)).errors).toEqual(['There was room for only 2 of the 3 files.']);
});

it('explains a denied camera permission', async () => {
  stubPicker(['a.jpg'], 500).camera.requestPermission.mockResolvedValue('denied');

  expect(await pickEvidence('camera', 1)).toEqual({
    files: [],
    errors: [expect.stringContaining('Camera access is off')],
  });
});
