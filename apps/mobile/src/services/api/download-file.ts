import type { LocalFile } from '../device/types';
import { getServices } from '../registry';
import { getRequestHeaders } from './client';

export function downloadFile(path: string, file: Omit<LocalFile, 'uri'>): Promise<LocalFile> {
  const { config, files } = getServices();
  return files.download({ ...file, url: config.apiUrl + path, headers: getRequestHeaders() });
}
