export const SYNC_STATEMENTS = [
  `CREATE TABLE outbox_items (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    replay_group_id TEXT NOT NULL,
    purpose TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    attempts INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER DEFAULT 0,
    acknowledged_at INTEGER,
    error_code TEXT,
    error_message TEXT,
    content TEXT NOT NULL
  )`,
  `CREATE INDEX unsent_items_by_kind ON outbox_items (kind) WHERE state <> 'acknowledged'`,
  `CREATE INDEX unsent_items_by_group ON outbox_items (replay_group_id) WHERE state <> 'acknowledged'`,
  'CREATE INDEX outbox_items_by_row ON outbox_items (entity_id)',
  'CREATE INDEX outbox_items_by_acknowledgement ON outbox_items (acknowledged_at) WHERE acknowledged_at IS NOT NULL',

  'CREATE TABLE sync_checkpoint (id INTEGER PRIMARY KEY CHECK (id = 1), data TEXT NOT NULL)',
];
