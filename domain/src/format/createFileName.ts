import { deburr } from 'es-toolkit';

const MAX_BASE_NAME_LENGTH = 60;

export interface FileLabel {
  /** Any text; the file name keeps its ASCII letters and digits, which every guidance unit can list. */
  title: string;
  extension: string;
}

export function createFileName({ title, extension }: FileLabel): string {
  const words = deburr(title)
    .replace(/['’]/g, '')
    .match(/[a-z0-9]+/gi) ?? ['Swathline'];
  return `${words.join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}
