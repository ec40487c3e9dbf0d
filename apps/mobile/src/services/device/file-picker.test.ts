import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from './file-picker';

const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })),
  release: jest.fn(),
};
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ size: uri.endsWith('out.jpg') ? 900 : 400 })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

const PHOTO = { uri: 'file:///in.jpg', name: 'in.jpg', mimeType: 'image/jpeg' };

it.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [800, 600, []],
])('fits a %i × %i image without enlarging it', async (width, height, expectedCalls) => {
  Object.assign(mockImage, { width, height });

  await filePicker.compressImage(PHOTO, 2048, 'jpeg');

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it('reports the size of the JPEG, not of the original', async () => {
  expect(await filePicker.compressImage(PHOTO, 2048, 'jpeg')).toEqual({
    uri: 'file:///out.jpg',
    sizeBytes: 900,
  });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('names and measures a photo that the system describes only by URI', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO.uri, width: 1, height: 1 }] });

  expect(await filePicker.pick('photos', 3)).toEqual([{ ...PHOTO, name: 'photo.jpg', sizeBytes: 400 }]);
});

it('returns no files when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pick('pdf', 3)).toEqual([]);
});
