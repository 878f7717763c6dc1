import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { createImportRefusal } from '../createImportRefusal';
import { HEADER_SEARCH_BYTES } from '../formats/findCsvHeader';
import type { ObstacleEntry } from './obstacleEntry';
import { findObstacleCsvHeader, readCsvObstacles } from './readCsvObstacles';
import { readDatObstacles } from './readDatObstacles';

const BATCH_SIZE = 5000;

export type ObstacleBatchConsumer = (
  batch: ObstacleEntry[],
) => Promise<void> | void;

export interface ObstacleFileSummary {
  obstacleCount: number;
  /** YYYY-MM-DD; empty when a file states no date. */
  fileDate: string;
}

async function readObstacleFile(
  path: string,
  consumeBatch: ObstacleBatchConsumer,
): Promise<ObstacleFileSummary> {
  const prefix = await buffer(
    createReadStream(path, { end: HEADER_SEARCH_BYTES }),
  );
  const csvHeader = findObstacleCsvHeader(prefix);
  const summary = { obstacleCount: 0, fileDate: '' };
  let batch: ObstacleEntry[] = [];
  for await (const row of csvHeader
    ? readCsvObstacles(path, csvHeader)
    : readDatObstacles(path, prefix)) {
    if (batch.length === BATCH_SIZE) {
      await consumeBatch(batch);
      batch = [];
    }
    batch.push(row);
    summary.obstacleCount++;
    summary.fileDate =
      row.date > summary.fileDate ? row.date : summary.fileDate;
  }
  if (batch.length === 0) {
    throw createImportRefusal('This file lists no obstacles.');
  }
  await consumeBatch(batch);
  return summary;
}

/** Streams the files in constant memory. The summary has the date of the oldest file. */
export async function readObstacleFiles(
  paths: string[],
  consumeBatch: ObstacleBatchConsumer,
): Promise<ObstacleFileSummary> {
  let obstacleCount = 0;
  const fileDates: string[] = [];
  for (const path of paths) {
    const summary = await readObstacleFile(path, consumeBatch).catch(
      (cause: unknown) => {
        throw new Error(`Cannot import ${path}`, { cause });
      },
    );
    obstacleCount += summary.obstacleCount;
    fileDates.push(summary.fileDate);
  }
  return { obstacleCount, fileDate: fileDates.sort()[0] ?? '' };
}
