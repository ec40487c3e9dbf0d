import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from './types';

const CACHE_DIRECTORY_NAME = 'documents';
// 60 UTF-16 code units stay under the file systems' limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

/** Returns a path in a new directory. `name` can come from the other party, so it is reduced to one segment. */
export function allocateCacheFile(name: string): File {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name.slice(-MAX_FILE_NAME_LENGTH).replace(/^\.|[^\p{L}\p{N}._-]+/gu, '-'));
}

export const files: FileService = {
  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    // React Native streams a part of this shape from its URI; the DOM typings know only Blob.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  async download({ url, headers, name, mimeType }) {
    const { uri } = await File.downloadFileAsync(url, allocateCacheFile(name), { headers });
    return { uri, name, mimeType };
  },

  clearCache() {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
