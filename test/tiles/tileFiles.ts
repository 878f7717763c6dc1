import Database from 'libsql';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';

export async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'swathline tiles #'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return join(directory, fileName);
}

export function renderTileImage(
  background: string,
  format: 'png' | 'jpeg' = 'png',
): Promise<Buffer> {
  return sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .toFormat(format)
    .toBuffer();
}

export async function writeMbtilesFile(
  tiles: [
    zoomLevel: number,
    tileColumn: number,
    tileRow: number,
    content: Buffer,
  ][],
  metadata: Record<string, string> = {},
): Promise<string> {
  const path = await createTemporaryPath('layer.mbtiles');
  const database = new Database(path);
  database.exec(`PRAGMA synchronous = OFF;
    CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE images (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
    CREATE VIEW tiles AS SELECT * FROM images`);
  tiles.forEach(tile =>
    database.prepare('INSERT INTO images VALUES (?, ?, ?, ?)').run(tile),
  );
  Object.entries(metadata).forEach(row =>
    database.prepare('INSERT INTO metadata VALUES (?, ?)').run(row),
  );
  database.close();
  return path;
}

/** An uncompressed version 3 archive whose only tile is z=1, x=0, y=1. `tileType` is 1 for vector and 2 for PNG. */
export async function writePmtilesFile(
  content: Buffer,
  tileType = 2,
): Promise<string> {
  const lengthVarint = [
    128 + (content.length % 128),
    Math.floor(content.length / 128),
  ];
  // Entry count, tile id, run length, byte length, offset + 1.
  const directory = Buffer.from([1, 2, 1, ...lengthVarint, 1]);
  const sections = [
    directory,
    Buffer.from('{"attribution":"FAA"}'),
    Buffer.alloc(0),
    content,
  ];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  let offset = header.length;
  sections.forEach((section, index) => {
    header.writeUInt32LE(offset, 8 + 16 * index);
    header.writeUInt32LE(section.length, 16 + 16 * index);
    offset += section.length;
  });
  [72, 80, 88].forEach(countOffset => header.writeUInt32LE(1, countOffset));
  // Clustered, two compression codes, tile type, minimum and maximum zoom.
  header.set([1, 1, 1, tileType, 1, 1], 96);
  [-170, -80, 170, 80].forEach((degrees, index) =>
    header.writeInt32LE(degrees * 1e7, 102 + 4 * index),
  );
  const path = await createTemporaryPath('layer.pmtiles');
  await writeFile(path, Buffer.concat([header, ...sections]));
  return path;
}
