import type { ImportRunner } from '../../server/src/importers/ImportRunner';

/** A row of the corpus's manifest.json: the file's relative path, and reference values that depend on its kind. */
export type ManifestEntry = { file: string } & Record<string, unknown>;

export interface CorpusFile {
  /** Absolute. */
  path: string;
  entry: ManifestEntry;
  importRunner: ImportRunner;
}

/** Rejects when the product disagrees with the reference values; otherwise resolves a one-line summary. */
export type CorpusCheck = (file: CorpusFile) => Promise<string>;
