import sharp from 'sharp';

const RASTER_FORMATS = ['png', 'jpeg', 'webp'];

/** Rejects anything but a raster image that both platforms draw, such as a vector tile or an error page. */
export async function getTileContentType(bytes: Buffer): Promise<string> {
  const metadata = await sharp(bytes)
    .metadata()
    .catch(() => null);
  if (!metadata || !RASTER_FORMATS.includes(metadata.format)) {
    throw new Error('tile is not a PNG, JPEG or WebP image');
  }
  return `image/${metadata.format}`;
}
