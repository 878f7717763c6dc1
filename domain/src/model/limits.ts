import { millisecondsInHour } from 'date-fns/constants';

const BYTES_PER_MB = 1_000_000;

/** Input limits. The app applies them on save, so the server never refuses what the app accepted. */
export const LIMITS = {
  pushBatchItems: 500,
  pushBatchBytes: 5 * BYTES_PER_MB,
  /** Exclusive upper bound. */
  boundaryAcres: 5_000,
  boundaryVertices: 20_000,
  hazardLineVertices: 1_000,
  jobFields: 200,
  jobProducts: 20,
  jobLoads: 2_000,
  nameLength: 200,
  noteLength: 10_000,
  recordPhotos: 10,
  /** Exceeds jobProducts because a record also lists the products of loads mixed before a job edit. */
  recordProducts: 100,
  photoBytes: 25 * BYTES_PER_MB,
  photoPixels: 100_000_000,
  trackDurationMs: 6 * millisecondsInHour,
  importFileBytes: 50 * BYTES_PER_MB,
  importUnzippedBytes: 200 * BYTES_PER_MB,
  importFields: 10_000,
  offlineAreaTiles: 50_000,
} as const;
