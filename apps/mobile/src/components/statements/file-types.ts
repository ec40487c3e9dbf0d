import type { IconName } from '../ui';

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

export function getFileIcon(mimeType: string): IconName {
  return isImageType(mimeType) ? 'image-outline' : 'document-text-outline';
}
