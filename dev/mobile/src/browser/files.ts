import type { FilePicker, FileService, PickedFile } from '@tramo/mobile/src/services/device/types';

import { createElement } from './system-dialog';

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}

function describeFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size };
}

export const filePicker: FilePicker = {
  pick(source) {
    const accept = source === 'pdf' ? 'application/pdf' : 'image/*';
    const input = createElement('input', { type: 'file', accept, multiple: source !== 'camera' });
    return new Promise((resolve) => {
      input.addEventListener('change', () => resolve(Array.from(input.files ?? [], describeFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    });
  },

  async compressImage(image, maxDimension, format) {
    const bitmap = await createImageBitmap(await fetchBlob(image.uri));
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.8 });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
  },
};

export const files: FileService = {
  appendToForm: async (form, fieldName, file) => form.append(fieldName, await fetchBlob(file.uri), file.name),

  async download({ url, headers, name, mimeType }) {
    return { uri: URL.createObjectURL(await fetchBlob(url, headers)), name, mimeType };
  },

  // The browser releases object URLs with the page.
  clearCache: () => undefined,
};
