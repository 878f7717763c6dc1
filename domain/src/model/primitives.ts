import { z } from 'zod';
import { LIMITS } from './limits';

const LONE_SURROGATE =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/** Removes NUL and replaces lone surrogates with U+FFFD; PostgreSQL stores neither. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE, '\uFFFD').trim();
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(sanitizeText)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

/** One line of text; the empty string means "not given". */
export const shortTextSchema = createTextSchema(LIMITS.nameLength);
export const nameSchema = shortTextSchema.min(1, 'Enter a name.');
export const noteSchema = createTextSchema(LIMITS.noteLength);

export const idSchema = z.uuid().toLowerCase();

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);

/** YYYY-MM-DD in the operation's time zone. The lower bound excludes year 0000, which PostgreSQL refuses. */
export const calendarDateSchema = z.iso
  .date()
  .refine(date => date >= '1970', 'Enter a date from 1970 on.');

/** Bounded to fit a 32-bit SQL integer after increments. */
export const counterSchema = z.int().min(0).max(1_000_000_000);

export const quantitySchema = z
  .number('Enter a number.')
  .min(0, 'Enter 0 or more.')
  .max(1e9, 'That number is too large.');
export const positiveQuantitySchema = z
  .number('Enter a number.')
  .positive('Enter more than 0.')
  .max(1e6, 'That number is too large.');

export const longitudeSchema = z.number().min(-180).max(180);
export const latitudeSchema = z.number().min(-90).max(90);

/** [longitude, latitude] on WGS84, as in GeoJSON. */
export const lonLatSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type LonLat = z.infer<typeof lonLatSchema>;

/** [west, south, east, north] in degrees. */
export type Bounds = [number, number, number, number];

/** GeoJSON structure only; `validateBoundary` checks the geometry. */
export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(lonLatSchema)).min(1),
});
export type Polygon = z.infer<typeof polygonSchema>;

export const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z.array(lonLatSchema).min(2).max(LIMITS.hazardLineVertices),
});
export type LineString = z.infer<typeof lineStringSchema>;

export const amountUnitSchema = z.enum(['gal', 'lb']);
export type AmountUnit = z.infer<typeof amountUnitSchema>;

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** Properties of every synced row. */
export const syncedRowShape = {
  id: idSchema,
  operationId: idSchema,
  /** The greatest merge timestamp of any mutation applied to the row. */
  updatedAt: timestampSchema,
  /** Index of the row's last write in the operation's change order; 0 until the server stores it. */
  changeSequence: z.int().min(0),
};

/** Properties of rows whose edits are checked against `baseVersion`. */
export const versionedRowShape = {
  ...syncedRowShape,
  version: counterSchema,
  /** The outbox item that produced `version`. */
  versionItemId: idSchema.nullable(),
  /** null for rows written by the admin CLI. */
  createdBy: idSchema.nullable(),
  deleted: z.boolean(),
};
export type VersionedRow = z.infer<z.ZodObject<typeof versionedRowShape>>;

/** Merge timestamp per property; a property that is absent still has its initial value. */
export const propertyTimestampsSchema = z.record(z.string(), timestampSchema);
export type PropertyTimestamps = z.infer<typeof propertyTimestampsSchema>;
