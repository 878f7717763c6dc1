import { isValidLonLat, type Obstacle } from '@swathline/domain';
import { createImportRefusal } from '../createImportRefusal';

export type ObstacleEntry = Pick<
  Obstacle,
  'obstacleNo' | 'type' | 'point' | 'heightAglFt' | 'heightAmslFt' | 'lighting'
>;

export interface ObstacleRow extends ObstacleEntry {
  /** YYYY-MM-DD, or empty. The file is current to the greatest date of its rows. */
  date: string;
}

export const createChangeListRefusal = () =>
  createImportRefusal(
    'This is an FAA change list, not a full obstacle file. Import DOF.DAT, DOF.CSV or the state files instead.',
  );

export const createRowRefusal = (lineNumber: number) =>
  createImportRefusal(
    `Line ${lineNumber} is damaged or cut short. Download the obstacle file again.`,
  );

export function validateObstacleRow(
  row: ObstacleRow,
  lineNumber: number,
): ObstacleRow {
  if (
    !row.obstacleNo ||
    !isValidLonLat(row.point) ||
    !Number.isFinite(row.heightAglFt)
  ) {
    throw createRowRefusal(lineNumber);
  }
  return Number.isFinite(row.heightAmslFt)
    ? row
    : { ...row, heightAmslFt: null };
}

/** Heights are whole feet, so a comma is a thousands separator. NaN for an empty cell. */
export function parseHeightFt(text: string): number {
  return Number(text.trim().replace(/,(?=\d{3}$)/, '') || NaN);
}
