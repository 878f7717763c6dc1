/** Follows a column name and takes one parameter, a JSON array, so no list exceeds SQLite's parameter limit. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';
