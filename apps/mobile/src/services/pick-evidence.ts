import { MAX_EVIDENCE_BYTES } from '@tramo/domain';

import { runSystemPrompt } from '../stores/lock-store';
import type { EvidenceSource, ImageFormat, PickedFile } from './device/types';
import { getServices } from './registry';

const MAX_IMAGE_DIMENSION = 2048;
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];
const FILE_EXTENSIONS = { jpeg: 'jpg', png: 'png' };
const MAX_EVIDENCE_MEGABYTES = MAX_EVIDENCE_BYTES / 1024 ** 2;

export interface EvidenceSelection {
  files: PickedFile[];
  /** Sentences for the user. */
  errors: string[];
}

async function encodeImage(image: PickedFile, format: ImageFormat): Promise<PickedFile> {
  const result = await getServices().filePicker.compressImage(image, MAX_IMAGE_DIMENSION, format);
  const name = `${image.name.replace(/\.[^.]*$/, '')}.${FILE_EXTENSIONS[format]}`;
  return { ...result, name, mimeType: `image/${format}` };
}

/** Every image is re-encoded, since its name and declared type do not show whether the bytes are HEIC. */
async function convertImage(image: PickedFile): Promise<PickedFile> {
  // JPEG turns transparent pixels black, which would hide a dark logo.
  if (TRANSPARENT_MIME_TYPES.includes(image.mimeType)) {
    const png = await encodeImage(image, 'png');
    if (png.sizeBytes <= MAX_EVIDENCE_BYTES) return png;
  }
  return encodeImage(image, 'jpeg');
}

async function prepareFiles(pickedFiles: PickedFile[], source: EvidenceSource): Promise<EvidenceSelection> {
  const files: PickedFile[] = [];
  const errors: string[] = [];
  // Sequential, so that only one decoded image is in memory.
  for (const pickedFile of pickedFiles) {
    const file = source === 'pdf' ? pickedFile : await convertImage(pickedFile).catch(() => null);
    if (!file?.sizeBytes) errors.push(`We couldn’t read ${pickedFile.name}. Choose another file.`);
    else if (file.sizeBytes <= MAX_EVIDENCE_BYTES) files.push(file);
    else errors.push(`${pickedFile.name} is larger than ${MAX_EVIDENCE_MEGABYTES} MB.`);
  }
  return { files, errors };
}

export async function pickEvidence(source: EvidenceSource, maxCount: number): Promise<EvidenceSelection> {
  const { camera, filePicker } = getServices();
  try {
    if (source === 'camera' && (await runSystemPrompt(camera.requestPermission)) !== 'granted') {
      return {
        files: [],
        errors: ['Camera access is off. Allow it in your phone’s settings, or choose a photo.'],
      };
    }
    const pickedFiles = await runSystemPrompt(() => filePicker.pick(source, maxCount));
    const selection = await prepareFiles(pickedFiles.slice(0, maxCount), source);
    if (pickedFiles.length > maxCount) {
      selection.errors.push(`There was room for only ${maxCount} of the ${pickedFiles.length} files.`);
    }
    return selection;
  } catch {
    return { files: [], errors: ['We couldn’t open your files. Please try again.'] };
  }
}
