import { LIMITS, RefusalError } from '@swathline/domain';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import { createImportRefusal, parseOrRefuse } from '../createImportRefusal';

const READABLE_ENTRY = /\.(shp|dbf|prj|cpg|kml|gpx|geojson|json|csv|zip|kmz)$/i;
const MACOS_METADATA_ENTRY = /(^|[/\\])(__MACOSX[/\\]|\._)/;
const MAX_NESTING_DEPTH = 2;
const FLAGS_OFFSET = 6;

export interface ArchiveEntry {
  /** Uses "/" as the separator. */
  path: string;
  content: Buffer;
}

export function isArchive(content: Buffer): boolean {
  return ['504b0304', '504b0506'].includes(content.toString('hex', 0, 4));
}

/** The entries of a known type, with nested archives expanded. Sizes are checked before anything is inflated. */
export function extractArchive(archive: Buffer): ArchiveEntry[] {
  let totalByteCount = 0;
  const isReadable = ({ name }: UnzipFileInfo) =>
    READABLE_ENTRY.test(name) && !MACOS_METADATA_ENTRY.test(name);

  // fflate never writes past an entry's declared size.
  function countEntry(entry: UnzipFileInfo): false {
    totalByteCount += isReadable(entry)
      ? Math.max(entry.originalSize, entry.size)
      : 0;
    if (totalByteCount > LIMITS.importUnzippedBytes) {
      throw new RefusalError(
        'payload_too_large',
        `This file is over ${LIMITS.importUnzippedBytes / 1e6} MB when unzipped. Export less at a time.`,
      );
    }
    return false;
  }

  function extractEntries(zip: Buffer, parentPaths: string[]): ArchiveEntry[] {
    if (parentPaths.length > MAX_NESTING_DEPTH) {
      throw createImportRefusal(
        'This file has too many zips inside zips. Unzip it first.',
      );
    }
    const isEncrypted = (zip[FLAGS_OFFSET] ?? 0) % 2 === 1;
    if (isEncrypted) {
      throw createImportRefusal(
        'This zip file has a password. Zip it again without one.',
      );
    }
    const files = parseOrRefuse('This zip file', () => {
      unzipSync(zip, { filter: countEntry });
      return unzipSync(zip, { filter: isReadable });
    });
    return Object.entries(files).flatMap(([name, bytes]) => {
      const paths = [...parentPaths, name.replaceAll('\\', '/')];
      const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
      return isArchive(content)
        ? extractEntries(content, paths)
        : { path: paths.join('/'), content };
    });
  }

  return extractEntries(archive, []);
}
