/** Added to a boundary file with several layers, whose names are often the only field names. */
export const LAYER_NAME_COLUMN = 'File name';

// In order of preference. A .dbf file cuts column names at 10 characters.
const NAME_PATTERNS = [
  /^(field|fld|paddock|block)(name?|nm)$/,
  /^(field|paddock)$/,
  /^(name|nom|nome|nombre|naam|navn)$/,
  /^((boundary|bnd|parcel|plot|site)na?m?e?|label|title)$/,
  /^(field|fld|clu|parcel)(id|no|nr|nbr|num|numb|numbe|number)$/,
  /^filename$/,
];
const CUSTOMER_PATTERNS = [
  /^(customer|cust|client|grower|producer)(na?m?e?)?$/,
];

/** Lowercase letters and digits only: "Speed (mph)" gives "speedmph". */
export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findColumn(
  columns: readonly string[],
  patterns: RegExp[],
): number | null {
  const names = columns.map(normalizeColumnName);
  return (
    patterns
      .map(pattern => names.findIndex(name => pattern.test(name)))
      .find(index => index >= 0) ?? null
  );
}

/** The index of the column that most likely holds field names. */
export function findNameColumn(columns: readonly string[]): number | null {
  return findColumn(columns, NAME_PATTERNS);
}

export function findCustomerColumn(columns: readonly string[]): number | null {
  return findColumn(columns, CUSTOMER_PATTERNS);
}
