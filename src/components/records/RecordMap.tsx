import {
  describeCoverage,
  getRecordTrackIds,
  NO_TRACK_LABEL,
} from '@swathline/domain';
import { useMemo } from 'react';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { RecordDetails } from '../../repositories/recordRepository';
import {
  buildBoundaryFeatures,
  buildCoverageFeatures,
  CompactMap,
  computeFitBounds,
} from '../map';
import { AppText, Column, SectionCard } from '../ui';
import { useRecordCoverage } from './useRecordMedia';

interface RecordMapProps {
  details: RecordDetails;
  isDownloading: boolean;
}

function describeAbsentTrack(
  { record, tracks }: RecordDetails,
  isLoading: boolean,
): string {
  if (getRecordTrackIds(record).length === 0) {
    return NO_TRACK_LABEL;
  }
  if (isLoading) {
    return 'Loading the track…';
  }
  return tracks.some(track => track.uploaded)
    ? 'The track is not on this device'
    : 'The track has not reached the office yet';
}

export function RecordMap({ details, isDownloading }: RecordMapProps) {
  const { fieldId, fieldName, fieldBoundary } = details.record;
  const coverage = useRecordCoverage(details);
  const isTablet = useIsTablet();
  const scene = useMemo(() => {
    const fields = [{ id: fieldId, boundary: fieldBoundary }];
    return {
      features: [
        buildBoundaryFeatures(fields),
        coverage && buildCoverageFeatures(coverage, coverage.track.id),
      ],
      fitBounds: computeFitBounds(fields),
      operationLayer: { hiddenIds: [fieldId] },
    };
  }, [coverage, fieldBoundary, fieldId]);
  const description = coverage && describeCoverage(coverage, details.record);
  return (
    <SectionCard title="As applied" layout="content">
      <CompactMap
        title={fieldName}
        heightPx={isTablet ? 300 : 240}
        {...scene}
      />
      <Column gap="none">
        <AppText variant="label">
          {description?.sourceText ??
            describeAbsentTrack(
              details,
              isDownloading || coverage === undefined,
            )}
        </AppText>
        {description && (
          <AppText variant="detail" color="muted">
            {description.coverageText}
          </AppText>
        )}
      </Column>
    </SectionCard>
  );
}
