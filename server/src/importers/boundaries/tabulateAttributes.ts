import { LIMITS, sanitizeText } from '@swathline/domain';
import { formatPropertyValue } from '../formats/layer';

/** The column limit of a .dbf file. */
const MAX_COLUMN_COUNT = 255;

function formatCell(value: unknown): string {
  return sanitizeText(
    formatPropertyValue(value).slice(0, LIMITS.nameLength).replace(/\s+/g, ' '),
  );
}

/** Aligns property sets as rows of text. Names that differ only in case share a column; empty columns are dropped. */
export function tabulateAttributes(propertySets: Record<string, unknown>[]): {
  columns: string[];
  rows: string[][];
} {
  const columnByKey = new Map<string, string>();
  const cellMaps = propertySets.map(properties => {
    const cellByKey = new Map<string, string>();
    for (const [name, value] of Object.entries(properties)) {
      const [key, cell] = [name.toLowerCase(), formatCell(value)];
      if (cell) {
        cellByKey.set(key, cellByKey.get(key) ?? cell);
        columnByKey.set(key, columnByKey.get(key) ?? formatCell(name));
      }
    }
    return cellByKey;
  });
  const columns = [...columnByKey].slice(0, MAX_COLUMN_COUNT);
  return {
    columns: columns.map(([, name]) => name),
    rows: cellMaps.map(cellByKey =>
      columns.map(([key]) => cellByKey.get(key) ?? ''),
    ),
  };
}
