import { range } from 'es-toolkit';

/** A query for a longer prefix reads every row that has it, whatever its LIMIT. */
export const INDEXED_PREFIX_LENGTH = 6;

const INSERT_NEW_ROW =
  'INSERT INTO field_search (rowid, search_text) VALUES (new.rowid, new.search_text)';
const DELETE_OLD_ROW =
  "INSERT INTO field_search (field_search, rowid, search_text) VALUES ('delete', old.rowid, old.search_text)";

/** A token-prefix index of `fields.search_text`. The "op-sqlite" key of package.json compiles FTS5 in. */
export const FIELD_SEARCH_STATEMENTS = [
  `CREATE VIRTUAL TABLE field_search USING fts5 (
    search_text, content = fields, columnsize = 0, detail = none, tokenize = ascii,
    prefix = '${range(1, INDEXED_PREFIX_LENGTH + 1).join(' ')}'
  )`,
  `CREATE TRIGGER field_search_insert AFTER INSERT ON fields BEGIN ${INSERT_NEW_ROW}; END`,
  `CREATE TRIGGER field_search_delete AFTER DELETE ON fields BEGIN ${DELETE_OLD_ROW}; END`,
  `CREATE TRIGGER field_search_update AFTER UPDATE OF search_text ON fields
    WHEN old.search_text <> new.search_text BEGIN ${DELETE_OLD_ROW}; ${INSERT_NEW_ROW}; END`,
];
