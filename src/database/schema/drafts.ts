export const DRAFT_STATEMENTS = [
  `CREATE TABLE drafts (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (kind, key)
  )`,
];
