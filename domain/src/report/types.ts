import type { NearbyHazard } from '../geometry';
import type { ApplicationRecord, Member, Photo } from '../model';
import type { TrackFile } from '../records';

export interface ReportPhoto {
  photo: Pick<Photo, 'takenAt' | 'lat' | 'lon'> | undefined;
  /** A JPEG or PNG file; null when it is unavailable. */
  content: Uint8Array | null;
}

export interface ReportEntry {
  record: ApplicationRecord;
  /** Near `record.fieldBoundary`. */
  hazards: readonly NearbyHazard[];
  /** The first available track of `getRecordTrackIds(record)`. */
  trackFile: TrackFile | null;
  photos: readonly ReportPhoto[];
}

export interface ReportOptions {
  createdAt: number;
  /** Decides how an unavailable track or photo is explained. */
  origin: 'device' | 'server';
  /** At least the members who amended or voided a record. */
  members: readonly Pick<Member, 'id' | 'name'>[];
}

export interface ReportInput extends ReportOptions {
  title: string;
  /** At least one. */
  entries: readonly ReportEntry[];
}
