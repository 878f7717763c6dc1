export const STORAGE_ROOT = 'swathline';

/** Used both as a localStorage key prefix and as an OPFS directory path. */
export function getStoragePath(...segments: string[]): string {
  return [STORAGE_ROOT, ...segments.map(encodeURIComponent)].join('/');
}
