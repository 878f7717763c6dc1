import type { ApplicationRecord, Entity, EntityName } from '@swathline/domain';
import type { Generated, Kysely } from 'kysely';

export type AuthLinkKind = 'invitation' | 'passwordReset';

export interface Tables {
  operations: {
    id: string;
    /** With `write_nonce`, the token of the newest write. */
    change_sequence: number;
    write_nonce: string;
  };
  writes: { operation_id: string; write_token: string };
  /** Every synced row. The columns besides `document` are derived by `getEntityColumns`. */
  entities: {
    operation_id: string;
    id: string;
    entity: EntityName;
    change_sequence: number;
    parent_id: string | null;
    is_dispatcher_only: boolean;
    is_open_job: boolean;
    job_date: string | null;
    /** A record's or track's `startAt`. */
    start_at: number | null;
    /** A PostgreSQL box in degrees; see `getSearchBounds`. */
    search_bounds: string | null;
    byte_length: number;
    document: Entity;
  };
  applied_items: { operation_id: string; item_id: string };
  /** Superseded revisions; the current one is in `entities`. */
  record_revisions: {
    operation_id: string;
    record_id: string;
    revision: number;
    document: ApplicationRecord;
  };
  track_files: { operation_id: string; track_id: string; content: Uint8Array };
  /** Imported as-applied logs, as uploaded. */
  track_originals: Tables['track_files'];
  /** At most one row. With `obstacle_entries`, the FAA obstacle file that all operations share. */
  obstacle_catalog: { file_date: string };
  obstacle_entries: {
    obstacle_no: string;
    type: string;
    lon: number;
    lat: number;
    height_agl_ft: number;
    height_amsl_ft: number | null;
    lighting: string;
  };
  accounts: {
    member_id: string;
    operation_id: string;
    email: string;
    /** null until the invitation is accepted. */
    password_hash: string | null;
    is_removed: Generated<boolean>;
    /** Increments when the member gains or loses the dispatch permission, which expires their cursors. */
    permission_version: Generated<number>;
  };
  sessions: {
    token_hash: string;
    member_id: string;
    last_used_at: Generated<Date>;
  };
  auth_links: {
    token_hash: string;
    member_id: string;
    kind: AuthLinkKind;
    expires_at: Date;
  };
  rate_limits: { key: string; points: number; expire: number | null };
  positions: {
    operation_id: string;
    member_id: string;
    lat: number;
    lon: number;
    heading: number | null;
    at: number;
  };
}

/** The connection pool, or one transaction. */
export type Database = Kysely<Tables>;
