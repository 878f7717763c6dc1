import { LIMITS, RefusalError } from '@swathline/domain';
import sharp from 'sharp';

export interface PhotoImage {
  content: Buffer;
  contentType: string;
}

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 85;

// Some phone cameras write JPEGs that raise decoder warnings, which sharp refuses by default.
const openImage = (content: Buffer) =>
  sharp(content, { failOn: 'truncated', limitInputPixels: false });

/** Throws RefusalError unless `content` is a complete image within LIMITS.photoPixels. */
export async function validatePhotoImage(content: Buffer): Promise<void> {
  try {
    const { format, width, height } = await openImage(content).metadata();
    if (!PHOTO_FORMATS.includes(format)) {
      throw new RefusalError(
        'file_unreadable',
        'A photo must be a JPEG, PNG or WebP file.',
      );
    }
    if (width * height > LIMITS.photoPixels) {
      throw new RefusalError(
        'payload_too_large',
        `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`,
      );
    }
    // Only decoding detects a truncated file; the reduced size keeps that cheap.
    await openImage(content).resize(32, 32, { fit: 'fill' }).raw().toBuffer();
  } catch (error) {
    throw error instanceof RefusalError
      ? error
      : new RefusalError('file_unreadable');
  }
}

/** Rotated by its EXIF orientation, and reduced to at most `maxEdgePx`. */
export function renderUprightJpeg(
  original: Buffer,
  maxEdgePx: number,
): Promise<Buffer> {
  return openImage(original)
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** The original when it is upright and within `maxEdgePx`; otherwise a rotated and reduced JPEG. */
export async function renderPhotoImage(
  original: Buffer,
  maxEdgePx: number = Infinity,
): Promise<PhotoImage> {
  const metadata = await openImage(original).metadata();
  const { format, width, height, orientation = 1 } = metadata;
  const edgePx = Math.max(width, height);
  if (orientation === 1 && edgePx <= maxEdgePx) {
    return { content: original, contentType: `image/${format}` };
  }
  return {
    content: await renderUprightJpeg(original, Math.min(edgePx, maxEdgePx)),
    contentType: 'image/jpeg',
  };
}
