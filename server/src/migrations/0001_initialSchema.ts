import { sql, type Migration } from 'kysely';

const SCHEMA = sql`
  create table operations (
    id uuid primary key,
    change_sequence bigint not null,
    write_nonce text not null
  );

  create table writes (
    operation_id uuid not null references operations,
    write_token text not null,
    primary key (operation_id, write_token)
  );

  create table entities (
    operation_id uuid not null references operations,
    id uuid not null,
    entity text not null,
    change_sequence bigint not null,
    parent_id uuid,
    is_dispatcher_only boolean not null,
    is_open_job boolean not null,
    -- YYYY-MM-DD. The date type would refuse the valid ISO year 0000 and fail the whole batch.
    job_date text collate "C",
    start_at bigint,
    search_bounds box,
    byte_length integer not null,
    -- json, unlike jsonb, keeps the text, which a pull concatenates without serializing.
    document json not null,
    primary key (operation_id, id, entity)
  );
  create unique index entities_by_change on entities (operation_id, change_sequence);
  create index entities_by_entity on entities (operation_id, entity, start_at);
  create index entities_by_parent on entities (operation_id, parent_id) where parent_id is not null;
  create index entities_by_job_date on entities (operation_id, job_date) where job_date is not null;
  create index records_by_customer on entities (operation_id, lower(document->>'customer'), start_at)
    where entity = 'record';
  create index entities_open_jobs on entities (operation_id) where is_open_job;
  create index entities_by_bounds on entities using gist (search_bounds) where search_bounds is not null;

  create table applied_items (
    operation_id uuid not null references operations,
    item_id uuid not null,
    primary key (operation_id, item_id)
  );

  create table record_revisions (
    operation_id uuid not null references operations,
    record_id uuid not null,
    revision integer not null,
    document json not null,
    primary key (operation_id, record_id, revision)
  );

  create table track_files (
    operation_id uuid not null references operations,
    track_id uuid not null,
    content bytea not null,
    primary key (operation_id, track_id)
  );

  create table track_originals (
    operation_id uuid not null,
    track_id uuid not null,
    content bytea not null,
    primary key (operation_id, track_id),
    foreign key (operation_id, track_id) references track_files
  );

  create table obstacle_catalog (file_date text primary key);

  create table obstacle_entries (
    obstacle_no text not null,
    type text not null,
    lon double precision not null,
    lat double precision not null,
    height_agl_ft double precision not null,
    height_amsl_ft double precision,
    lighting text not null
  );
  create index obstacle_entries_by_position on obstacle_entries (lat, lon);

  create table accounts (
    member_id uuid primary key,
    operation_id uuid not null references operations,
    email text not null,
    password_hash text,
    is_removed boolean not null default false,
    permission_version integer not null default 0,
    unique (email, operation_id)
  );
  -- Sign-in takes no operation, so an address is active in at most one.
  create unique index accounts_active_email on accounts (email) where not is_removed;

  create table sessions (
    token_hash text primary key,
    member_id uuid not null references accounts,
    last_used_at timestamptz not null default now()
  );
  create index sessions_by_member on sessions (member_id);

  create table auth_links (
    token_hash text primary key,
    member_id uuid not null references accounts,
    kind text not null,
    expires_at timestamptz not null
  );
  create index auth_links_by_member on auth_links (member_id);

  create table positions (
    operation_id uuid not null references operations,
    member_id uuid not null references accounts,
    lat double precision not null,
    lon double precision not null,
    heading double precision,
    at bigint not null,
    primary key (operation_id, member_id)
  );

  -- The layout that rate-limiter-flexible requires.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );

  -- The layout that @socket.io/postgres-adapter requires.
  create table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz default now(),
    payload bytea
  );
`;

export const initialSchema: Migration = {
  async up(database) {
    await SCHEMA.execute(database);
  },
};
