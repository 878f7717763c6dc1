import { deburr } from 'es-toolkit';

const SORTED_DIGIT_COUNT = 16;

/** Removes case, accents and apostrophes; the iOS keyboard types U+2019 for U+0027. */
export function normalizeSearchText(text: string): string {
  return deburr(text.toLowerCase()).replace(/['‘’]/g, '');
}

export function splitSearchWords(searchText: string): string[] {
  return normalizeSearchText(searchText).match(/[^\s,\0]+/g) ?? [];
}

/** Runs of letters, runs of digits and single symbols: "T_12n" gives t, _, 12 and n. */
export function splitSearchTokens(text: string): string[] {
  return splitSearchWords(text).flatMap(
    word => word.match(/[a-z\u0080-\uffff]+|\d+|./g) ?? [],
  );
}

/** The keys' binary order is the names' natural order: "North 9" precedes "north 10". */
export function createSortKey(name: string): string {
  return normalizeSearchText(name).replace(/\d+/g, digits =>
    digits.padStart(SORTED_DIGIT_COUNT, '0'),
  );
}
