import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/tables';
import { LAST_WRITE_TOKEN } from './operations';

export interface FeedScope {
  operationId: string;
  includesDispatcherRows: boolean;
}

/** The result of one SQL statement, and so of one snapshot. */
export interface FeedSnapshot {
  /** A serialized RowSet. */
  rowsJson: string;
  lastWrite: string;
}

export interface FeedPage extends FeedSnapshot {
  /** The changeSequence of the first row that did not fit; null on the last page. */
  nextSequence: number | null;
}

/** Uncompressed. The row that crosses this limit is the page's last. */
const PAGE_BYTE_LIMIT = 1_500_000;
const ACTIVE_JOB_LIMIT = 500;

/** Concatenates the stored JSON text of the relation `page` into a RowSet. */
const PAGE_ROWS_JSON = sql`(
  select '{' || coalesce(string_agg('"' || entity || '":[' || documents || ']', ','), '') || '}'
  from (
    select entity, string_agg(document::text, ',') as documents from page group by entity
  ) as entity_documents
)`;

function matchScope({ operationId, includesDispatcherRows }: FeedScope) {
  return sql`operation_id = ${operationId} and (${includesDispatcherRows} or not is_dispatcher_only)`;
}

async function readSingleRow<Row>(
  database: Database,
  query: RawBuilder<Row>,
): Promise<Row> {
  const [row] = (await query.execute(database)).rows;
  if (!row) {
    throw new Error('operationId matches no row of operations');
  }
  return row;
}

/** The first page of the rows whose changeSequence is in (afterSequence, untilSequence]. */
export function readChangePage(
  database: Database,
  scope: FeedScope,
  rowLimit: number,
  afterSequence: number,
  untilSequence: number = Number.MAX_SAFE_INTEGER,
): Promise<FeedPage> {
  return readSingleRow(
    database,
    sql<FeedPage>`
      with candidates as (
        select change_sequence,
          row_number() over earlier <= ${rowLimit}
            and sum(byte_length) over earlier - byte_length < ${PAGE_BYTE_LIMIT} as fits
        from (
          select change_sequence, byte_length from entities
          where ${matchScope(scope)}
            and change_sequence > ${afterSequence} and change_sequence <= ${untilSequence}
          order by change_sequence limit ${rowLimit + 1}
        ) as changes
        window earlier as (order by change_sequence rows unbounded preceding)
      ), page as (
        select entity, document from entities
        where ${matchScope(scope)} and change_sequence > ${afterSequence}
          and change_sequence <= (select max(change_sequence) from candidates where fits)
      )
      select ${PAGE_ROWS_JSON} as "rowsJson", ${LAST_WRITE_TOKEN} as "lastWrite",
        (select min(change_sequence) from candidates where not fits) as "nextSequence"
      from operations where id = ${scope.operationId}
    `,
  );
}

/**
 * The open jobs and those dated `today`, with every row that their screens show.
 * Beyond ACTIVE_JOB_LIMIT, the jobs of `memberId` have priority, then upcoming dates, then recent ones.
 */
export function readActiveRows(
  database: Database,
  scope: FeedScope,
  memberId: string,
  today: string,
): Promise<FeedSnapshot> {
  const inScope = matchScope(scope);
  return readSingleRow(
    database,
    sql<FeedSnapshot>`
      with jobs as (
        select id, change_sequence, document from entities
        where ${inScope} and (is_open_job or job_date = ${today})
        order by document->>'assigneeId' is distinct from ${memberId},
          job_date < ${today}, greatest(job_date, ${today}), job_date desc
        limit ${ACTIVE_JOB_LIMIT}
      ), fields as (
        select id, change_sequence, search_bounds from entities
        where ${inScope} and id = any(array(
          select json_array_elements_text(document->'fieldIds')::uuid from jobs
        ))
      ), children as (
        select id, entity, change_sequence from entities
        where ${inScope} and parent_id = any(array(select id from jobs union all select id from fields))
      ), page as (
        select entity, document from entities
        where ${inScope} and change_sequence = any(array(
          select change_sequence from jobs
          union select change_sequence from fields
          union select change_sequence from children
          union select change_sequence from entities
            where ${inScope} and parent_id = any(array(select id from children where entity = 'record'))
          union select change_sequence from entities
            where ${inScope} and entity in ('operation', 'member', 'product')
          union select nearby.change_sequence from fields, lateral (
            -- "offset 0" prevents flattening, so each field probes the spatial index.
            select * from entities where search_bounds && fields.search_bounds offset 0
          ) as nearby
            where ${inScope} and entity in ('hazard', 'obstacle')
        ))
      )
      select ${PAGE_ROWS_JSON} as "rowsJson", ${LAST_WRITE_TOKEN} as "lastWrite"
      from operations where id = ${scope.operationId}
    `,
  );
}
