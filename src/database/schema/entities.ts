/**
 * `data` is the visible row as JSON. `server_data` is NULL when that equals the server's row;
 * otherwise it is the server's row, or the JSON text "null" when the server has none.
 * The JSON columns come last, so reading another column never follows an overflow page.
 */
function defineEntityTable(table: string, columns: string[] = []): string {
  return `CREATE TABLE ${table} (${[
    'id TEXT PRIMARY KEY NOT NULL',
    'change_sequence INTEGER NOT NULL',
    'generation INTEGER NOT NULL',
    ...columns,
    'server_data TEXT',
    'data TEXT NOT NULL',
  ].join(', ')})`;
}

const NAME = 'name TEXT NOT NULL COLLATE NOCASE';
const CUSTOMER = 'customer TEXT NOT NULL COLLATE NOCASE';
const DELETED = 'deleted INTEGER NOT NULL';
const JOB_AND_FIELD = ['job_id TEXT NOT NULL', 'field_id TEXT NOT NULL'];
const BOUNDS = ['west', 'south', 'east', 'north'].map(
  column => `${column} REAL NOT NULL`,
);

export const ENTITY_STATEMENTS = [
  defineEntityTable('operations'),
  defineEntityTable('members', [NAME]),
  defineEntityTable('products', [NAME, DELETED]),

  defineEntityTable('fields', [
    NAME,
    CUSTOMER,
    'sort_key TEXT NOT NULL',
    'search_text TEXT NOT NULL',
    'acres REAL NOT NULL',
    DELETED,
    ...BOUNDS,
  ]),
  'CREATE INDEX fields_by_name ON fields (deleted, sort_key, search_text)',
  'CREATE INDEX fields_by_customer ON fields (customer)',
  'CREATE INDEX fields_by_bounds ON fields (south, north, west, east, deleted)',

  defineEntityTable('hazards', ['field_id TEXT NOT NULL', DELETED, ...BOUNDS]),
  'CREATE INDEX hazards_by_field ON hazards (field_id)',
  'CREATE INDEX hazards_by_bounds ON hazards (south, north, west, east, deleted)',
  'CREATE INDEX hazards_by_latitude_span ON hazards (north - south)',

  defineEntityTable('obstacles', [DELETED, ...BOUNDS]),
  'CREATE INDEX obstacles_by_bounds ON obstacles (south, north, west, east, deleted)',

  defineEntityTable('jobs', [
    'date TEXT NOT NULL',
    'assignee_id TEXT',
    'sequence INTEGER NOT NULL',
    'status TEXT NOT NULL',
    CUSTOMER,
    DELETED,
  ]),
  'CREATE INDEX jobs_by_date ON jobs (date, assignee_id, sequence)',
  'CREATE INDEX jobs_by_status ON jobs (status, date)',
  'CREATE INDEX jobs_by_customer ON jobs (customer, date)',

  defineEntityTable('loads', JOB_AND_FIELD),
  'CREATE INDEX loads_by_job ON loads (job_id)',

  defineEntityTable('tracks', [
    ...JOB_AND_FIELD,
    'created_by TEXT',
    'start_at INTEGER NOT NULL',
    'end_at INTEGER',
    'uploaded INTEGER NOT NULL',
  ]),
  'CREATE INDEX uploaded_tracks ON tracks (id, uploaded) WHERE uploaded',
  'CREATE INDEX tracks_by_job ON tracks (job_id)',
  'CREATE INDEX open_tracks_by_author ON tracks (created_by) WHERE end_at IS NULL',

  defineEntityTable('records', [
    ...JOB_AND_FIELD,
    'completed_by TEXT NOT NULL',
    'start_at INTEGER NOT NULL',
    'end_at INTEGER NOT NULL',
    CUSTOMER,
    'search_text TEXT NOT NULL',
    'product_ids TEXT NOT NULL',
    'track_id TEXT',
    'photo_ids TEXT NOT NULL',
    'is_unreviewed INTEGER NOT NULL',
    'has_review_items INTEGER NOT NULL',
    'finishes_field INTEGER NOT NULL',
    'counted_acres REAL NOT NULL',
    'max_field_acres REAL NOT NULL',
  ]),
  `CREATE INDEX records_by_job ON records (
    job_id, field_id, is_unreviewed, finishes_field, counted_acres, max_field_acres
  )`,
  'CREATE INDEX records_by_field ON records (field_id, start_at)',
  'CREATE INDEX records_by_author ON records (completed_by, start_at)',
  `CREATE INDEX records_by_start ON records (
    start_at, id, completed_by, customer, search_text, product_ids,
    counted_acres, is_unreviewed, has_review_items, track_id, photo_ids
  )`,

  defineEntityTable('photos', [
    'record_id TEXT NOT NULL',
    DELETED,
    'is_settled INTEGER NOT NULL',
  ]),
  'CREATE INDEX settled_photos ON photos (id, is_settled) WHERE is_settled',
  'CREATE INDEX photos_by_record ON photos (record_id)',
];
