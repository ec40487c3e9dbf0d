import { rename, rm } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiException } from '../common/api.exception.ts';

const MAX_MEGAPIXELS = 16;
/** Cameras write baseline JPEG, which is scaled down while it is read and so is never in memory whole. */
const MAX_BASELINE_JPEG_MEGAPIXELS = 65;
const SCALED_SIDE_PIXELS = 4_000;
const MAX_SIDE_PIXELS = 16_000;
const QUALITY = 85;

/** Re-encoding takes up to 18 bytes per pixel, so one image at a time bounds the server's memory. */
const limitConcurrency = pLimit(1);

// Each file is read once, so libvips's cache would only hold memory and file descriptors.
sharp.cache(false);

function throwDamagedImageError(): never {
  throw new ApiException(422, 'damaged_image', 'This image is damaged and can’t be opened.');
}

/** Replaces the image at `path` with its upright pixels alone: no EXIF, XMP or appended data. */
export async function reencodeImage(path: string): Promise<void> {
  const image = sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  // Reads only the header, so an oversized image is refused before it is decoded.
  const { width, height, format, isProgressive } = await image.metadata().catch(throwDamagedImageError);
  const megapixels = (width * height) / 1e6;
  const maxMegapixels = format === 'jpeg' && !isProgressive ? MAX_BASELINE_JPEG_MEGAPIXELS : MAX_MEGAPIXELS;
  if (megapixels > maxMegapixels || Math.max(width, height) > MAX_SIDE_PIXELS) {
    throw new ApiException(
      422,
      'image_too_large',
      `This image can be at most ${maxMegapixels} megapixels, and ${MAX_SIDE_PIXELS} pixels on a side.`,
    );
  }
  if (megapixels > MAX_MEGAPIXELS) image.resize(SCALED_SIDE_PIXELS, SCALED_SIDE_PIXELS, { fit: 'inside' });

  // `force: false` keeps the input's format. Optimized Huffman tables would need the whole image in memory.
  image
    .jpeg({ quality: QUALITY, optimizeCoding: false, force: false })
    .webp({ quality: QUALITY, force: false });
  const outputPath = `${path}.reencoded`;
  try {
    await limitConcurrency(() => image.toFile(outputPath)).catch(throwDamagedImageError);
    await rename(outputPath, path);
  } finally {
    await rm(outputPath, { force: true });
  }
}
