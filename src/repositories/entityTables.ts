import {
  computeHazardBounds,
  computePolygonBounds,
  type Entity,
  type EntityName,
} from '@swathline/domain';
import type { SqlValue } from '../device';
import { RECORD_COLUMNS } from './recordColumns';
import { createSortKey, splitSearchTokens } from './searchKeys';

export interface EntityTable<Name extends EntityName> {
  table: string;
  /** The column that holds `getParentId(row)`. */
  parentColumn?: string;
  /** The queryable columns that database/schema/entities.ts declares, in the order of `getValues`. */
  columns: readonly string[];
  getValues(row: Entity<Name>): SqlValue[];
}

const BOUNDS_COLUMNS = ['west', 'south', 'east', 'north'];

export const ENTITY_TABLES: { [Name in EntityName]: EntityTable<Name> } = {
  operation: { table: 'operations', columns: [], getValues: () => [] },
  member: {
    table: 'members',
    columns: ['name'],
    getValues: member => [member.name],
  },
  product: {
    table: 'products',
    columns: ['name', 'deleted'],
    getValues: product => [product.name, Number(product.deleted)],
  },
  field: {
    table: 'fields',
    columns: [
      'name',
      'customer',
      'sort_key',
      'search_text',
      'acres',
      'deleted',
      ...BOUNDS_COLUMNS,
    ],
    getValues: field => [
      field.name,
      field.customer,
      createSortKey(field.name),
      ['', ...splitSearchTokens(`${field.name} ${field.customer}`)].join(' '),
      field.acres,
      Number(field.deleted),
      ...computePolygonBounds(field.boundary),
    ],
  },
  hazard: {
    table: 'hazards',
    parentColumn: 'field_id',
    columns: ['field_id', 'deleted', ...BOUNDS_COLUMNS],
    getValues: hazard => [
      hazard.fieldId,
      Number(hazard.deleted),
      ...computeHazardBounds(hazard),
    ],
  },
  obstacle: {
    table: 'obstacles',
    columns: ['deleted', ...BOUNDS_COLUMNS],
    getValues: ({ deleted, point }) => [Number(deleted), ...point, ...point],
  },
  job: {
    table: 'jobs',
    columns: [
      'date',
      'assignee_id',
      'sequence',
      'status',
      'customer',
      'deleted',
    ],
    getValues: job => [
      job.date,
      job.assigneeId,
      job.sequence,
      job.status,
      job.customer,
      Number(job.deleted),
    ],
  },
  load: {
    table: 'loads',
    parentColumn: 'job_id',
    columns: ['job_id', 'field_id'],
    getValues: load => [load.jobId, load.fieldId],
  },
  track: {
    table: 'tracks',
    parentColumn: 'job_id',
    columns: [
      'job_id',
      'field_id',
      'created_by',
      'start_at',
      'end_at',
      'uploaded',
    ],
    getValues: track => [
      track.jobId,
      track.fieldId,
      track.createdBy,
      track.startAt,
      track.endAt,
      Number(track.uploaded),
    ],
  },
  record: {
    table: 'records',
    parentColumn: 'job_id',
    columns: Object.keys(RECORD_COLUMNS),
    getValues: record =>
      Object.values(RECORD_COLUMNS).map(getValue => getValue(record)),
  },
  photo: {
    table: 'photos',
    parentColumn: 'record_id',
    columns: ['record_id', 'deleted', 'is_settled'],
    getValues: photo => [
      photo.recordId,
      Number(photo.deleted),
      Number(photo.deleted || photo.remoteUrl !== null),
    ],
  },
};
