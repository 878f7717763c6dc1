import { getHazardRows, isStopFlown, type JobDetails } from '@swathline/domain';
import { useMemo } from 'react';
import {
  buildBoundaryFeatures,
  buildHazardFeatures,
  buildObstacleFeatures,
  buildRouteFeatures,
  CompactMap,
  computeFitBounds,
} from '../map';
import { usePartialCoverageFeatures } from '../records/useRecordMedia';
import { JOB_STATUS_TONES } from '../ui';

export function JobMap({ details }: { details: JobDetails }) {
  const { title, stops, hazards: nearbyHazards } = details;
  const tone = JOB_STATUS_TONES[details.job.status];
  const coverageFeatures = usePartialCoverageFeatures(details.job.id);
  const scene = useMemo(() => {
    const { hazards, obstacles } = getHazardRows(nearbyHazards);
    const fields = stops.map(stop => stop.field);
    const numberedStops = stops.flatMap(stop => {
      const { field, stopNumber } = stop;
      return stopNumber
        ? {
            id: field.id,
            field,
            stopNumber,
            tone,
            isCompleted: isStopFlown(stop),
          }
        : [];
    });
    return {
      features: [
        numberedStops.length > 0
          ? buildRouteFeatures(numberedStops)
          : buildBoundaryFeatures(fields),
        buildObstacleFeatures(obstacles),
        buildHazardFeatures(hazards),
      ],
      fitBounds: computeFitBounds(
        fields,
        hazards.map(hazard => hazard.point),
      ),
    };
  }, [stops, nearbyHazards, tone]);
  return (
    <CompactMap
      title={title}
      fitBounds={scene.fitBounds}
      features={[...coverageFeatures, ...scene.features]}
    />
  );
}
