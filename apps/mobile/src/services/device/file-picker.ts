import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import type { FilePicker, PickedFile } from './types';

const JPEG_QUALITY = 0.8;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

function listImages(result: ImagePickerResult): PickedFile[] {
  return (result.assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    mimeType: mimeType ?? 'image/jpeg',
    sizeBytes: new File(uri).size,
  }));
}

async function pickPdfs(maxCount: number): Promise<PickedFile[]> {
  const mimeType = 'application/pdf';
  const { assets } = await getDocumentAsync({ type: mimeType, multiple: maxCount > 1 });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name, mimeType, sizeBytes: new File(uri).size }));
}

export const filePicker: FilePicker = {
  async pick(source, maxCount) {
    if (source === 'pdf') return pickPdfs(maxCount);
    if (source === 'camera') return listImages(await launchCameraAsync({ mediaTypes: 'images' }));
    return listImages(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    );
  },

  async compressImage(image, maxDimension, format) {
    const context = ImageManipulator.manipulate(image.uri);
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxDimension) {
      context.resize(original.width >= original.height ? { width: maxDimension } : { height: maxDimension });
    }
    const resized = await context.renderAsync();
    const { uri } = await resized.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
    // A decoded 48-megapixel photo holds about 190 MB of native memory until it is released.
    [original, resized, context].forEach((sharedObject) => sharedObject.release());
    return { uri, sizeBytes: new File(uri).size };
  },
};
