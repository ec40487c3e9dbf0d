import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { allocateCacheFile, files } from './files';
import { sharing } from './sharing';

const mockWrite = jest.fn();
const mockMove = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(
    jest.fn((_parent, name) => ({
      uri: `cache/${name}`,
      contentUri: 'content://1',
      create: jest.fn(),
      write: mockWrite,
      move: mockMove,
    })),
    { downloadFileAsync: jest.fn(async (_url, file) => file) },
  ),
}));

const PDF = { name: 'brief.pdf', mimeType: 'application/pdf' };

it.each([
  ['../../wallet.db', 'cache/-.-..-wallet.db'],
  ['diseño #2 (50%).pdf', 'cache/diseño-2-50-.pdf'],
])('reduces the file name %j to one path segment', (name, expected) => {
  expect(allocateCacheFile(name).uri).toBe(expected);
});

it('downloads with the given headers', async () => {
  const headers = { Authorization: 'Bearer token' };

  const file = await files.download({ ...PDF, url: '/evidence/1', headers });

  expect(File.downloadFileAsync).toHaveBeenCalledWith('/evidence/1', expect.anything(), { headers });
  expect(file).toEqual({ ...PDF, uri: 'cache/brief.pdf' });
});

it('writes content to a file and shares that file', async () => {
  await sharing.shareContent({ name: 'qr.png', mimeType: 'image/png', content: 'AAAA', encoding: 'base64' });

  expect(mockWrite).toHaveBeenCalledWith('AAAA', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith('cache/qr.png', expect.objectContaining({ mimeType: 'image/png' }));
});

it('prints HTML to a PDF and shares it under the given name', async () => {
  await sharing.sharePdf({ name: 'receipt.pdf', html: '<h1>Receipt</h1>' });

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<h1>Receipt</h1>' }));
  expect(File).toHaveBeenCalledWith('Print/1.pdf');
  expect(mockMove).toHaveBeenCalledWith(expect.objectContaining({ uri: 'cache/receipt.pdf' }));
  expect(shareAsync).toHaveBeenCalledWith(
    'cache/receipt.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('shares nothing if printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No WebView'));

  await expect(sharing.sharePdf({ name: 'receipt.pdf', html: '' })).rejects.toThrow('No WebView');

  expect(shareAsync).not.toHaveBeenCalled();
});

it('opens a file with a view intent on Android and with the share sheet on iOS', async () => {
  await sharing.openFile({ ...PDF, uri: 'cache/brief.pdf' });

  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});
