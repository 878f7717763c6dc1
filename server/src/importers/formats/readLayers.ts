import { posix } from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { attempt, compact } from 'es-toolkit';
import { z } from 'zod';
import { createImportRefusal } from '../createImportRefusal';
import { extractArchive, isArchive, type ArchiveEntry } from './extractArchive';
import type { Layer } from './layer';
import { readGeoJson } from './readGeoJson';
import { readShapefile, SHP_FILE_CODE } from './readShapefile';
import { readXmlLayer } from './readXmlLayer';

type TableReader = (name: string, content: Buffer) => Layer;

/** The JSON sidecar in which John Deere exports state the units of .dbf columns. */
const unitSidecarSchema = z
  .object({
    DataAttributes: z.array(
      z.object({ Name: z.string(), Unit: z.string().optional() }),
    ),
  })
  .transform(({ DataAttributes }) =>
    Object.fromEntries(DataAttributes.map(({ Name, Unit }) => [Name, Unit])),
  );

function readTextLayer(name: string, content: Buffer): Layer | null {
  const prefix = legacyHookDecode(content.subarray(0, 10_000)).trimStart();
  if (prefix.startsWith('<')) {
    return readXmlLayer(name, content, prefix);
  }
  const features = /^(\[\s*)?\{/.test(prefix) ? readGeoJson(content) : null;
  return features && { name, format: 'geojson', features };
}

function readArchiveLayers(entries: ArchiveEntry[]): Layer[] {
  const contentByPath = new Map(
    entries.map(({ path, content }) => [path.toLowerCase(), content]),
  );
  return entries.flatMap(({ path, content }): Layer | Layer[] => {
    const { name, ext } = posix.parse(path);
    if (ext.toLowerCase() !== '.shp') {
      return readTextLayer(name, content) ?? [];
    }
    const [dbf, prj, cpg, sidecar] = [
      '.dbf',
      '.prj',
      '.cpg',
      '-deere-metadata.json',
    ].map(suffix =>
      contentByPath.get(path.slice(0, -ext.length).toLowerCase() + suffix),
    );
    const [, units] = attempt(() =>
      unitSidecarSchema.parse(JSON.parse(new TextDecoder().decode(sidecar))),
    );
    return {
      name,
      format: 'shapefile',
      features: readShapefile(name, { shp: content, dbf, prj, cpg }),
      units: units ?? undefined,
    };
  });
}

/**
 * Identifies the format by content, never by the file's name. `readTable` receives a file of no
 * geographic format, or the .csv entries of such an archive; without it the result is then empty.
 */
export function readLayers(content: Buffer, readTable?: TableReader): Layer[] {
  if (content.length === 0) {
    throw createImportRefusal('This file is empty.');
  }
  if (content.subarray(0, SHP_FILE_CODE.length).equals(SHP_FILE_CODE)) {
    throw createImportRefusal(
      'This is one part of a shapefile. Zip the .shp, .dbf and .prj files together and choose the zip.',
    );
  }
  if (!isArchive(content)) {
    return compact([readTextLayer('', content) ?? readTable?.('', content)]);
  }
  const entries = extractArchive(content);
  const layers = readArchiveLayers(entries);
  return layers.length > 0 || !readTable
    ? layers
    : entries
        .filter(({ path }) => /\.csv$/i.test(path))
        .map(entry => readTable(posix.parse(entry.path).name, entry.content));
}
