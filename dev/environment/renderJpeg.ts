import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const IMAGE_CACHE_DIRECTORY = path.resolve('.cache/images');

/** Rasterises `svg` once. The cache is keyed by content, and concurrent processes can share it. */
export async function renderJpeg(svg: string): Promise<Buffer> {
  const digest = createHash('sha256').update(svg).digest('hex');
  const imagePath = path.join(IMAGE_CACHE_DIRECTORY, `${digest}.jpg`);
  if (!existsSync(imagePath)) {
    const temporaryPath = `${imagePath}.${randomUUID()}`;
    await mkdir(IMAGE_CACHE_DIRECTORY, { recursive: true });
    await sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toFile(temporaryPath);
    await rename(temporaryPath, imagePath);
  }
  return readFile(imagePath);
}
