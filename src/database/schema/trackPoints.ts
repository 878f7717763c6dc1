/** The points of the open recording. Closing it moves them into the track's file. */
export const TRACK_POINT_STATEMENTS = [
  `CREATE TABLE track_points (
    track_id TEXT NOT NULL,
    point_index INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (track_id, point_index)
  ) WITHOUT ROWID`,
];
