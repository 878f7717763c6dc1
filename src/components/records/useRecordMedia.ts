import {
  computeRecordCoverage,
  getRecordTrackIds,
  type ApplicationRecord,
} from '@swathline/domain';
import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useMemberServices } from '../../context/SessionContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import {
  findPartialRecords,
  type RecordDetails,
} from '../../repositories/recordRepository';
import {
  downloadRecordFiles,
  FILE_TOPICS,
  listUploadedFiles,
  readRecordTrack,
} from '../../services/records/recordFiles';
import type { UseCaseContext } from '../../usecases/UseCaseContext';
import { buildCoverageFeatures, type MapFeatures } from '../map';

async function readCoverage(
  services: UseCaseContext,
  record: ApplicationRecord,
) {
  const trackFile = await readRecordTrack(services, record);
  return trackFile && computeRecordCoverage(record, trackFile);
}

/** Changes only when the coverage can: computing it is too slow to repeat for every synced row. */
const getCoverageKey = (record: ApplicationRecord) => [
  record.id,
  ...getRecordTrackIds(record),
];

/** undefined while it loads; null when no track is on this device. */
export function useRecordCoverage({ record, tracks }: RecordDetails) {
  return useLocalQuery({
    queryKey: ['recordCoverage', getCoverageKey(record), tracks.length],
    topics: [FILE_TOPICS.tracks],
    read: services => readCoverage(services, record),
  }).data;
}

/** What the job's partial records have already covered. */
export function usePartialCoverageFeatures(jobId: string): MapFeatures[] {
  const records =
    useLocalQuery({
      queryKey: ['partialRecords', jobId],
      topics: ['record'],
      read: ({ database }) => findPartialRecords(database, [jobId]),
    }).data ?? [];
  const features = useLocalQuery({
    queryKey: ['partialCoverage', records.map(getCoverageKey)],
    topics: [FILE_TOPICS.tracks],
    enabled: records.length > 0,
    read: async services =>
      compact(
        await Promise.all(
          records.map(record => readCoverage(services, record)),
        ),
      ).map(coverage => buildCoverageFeatures(coverage, coverage.track.id)),
  }).data;
  return features ?? [];
}

/** Downloads the record's track and photos while it is open, and again when signal returns. */
export function useRecordDownload(details: RecordDetails) {
  const services = useMemberServices();
  const isOnline = useSyncStatus(status => status.isOnline);
  const files = listUploadedFiles(details);
  const query = useQuery({
    queryKey: ['recordDownload', files, isOnline],
    queryFn: ({ signal }) => downloadRecordFiles(services, files, signal),
  });
  return {
    isDownloading: isOnline && query.isFetching,
    hasFailed: !query.isFetching && !query.data,
    retryDownload: isOnline ? () => void query.refetch() : undefined,
  };
}
