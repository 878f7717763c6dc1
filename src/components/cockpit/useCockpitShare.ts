import type { JobDetails } from '@swathline/domain';
import { useUseCase } from '../../hooks/useUseCase';
import {
  shareToCockpit,
  type CockpitFormat,
} from '../../usecases/shareToCockpit';
import { useActionSheet, type SheetAction } from '../ui';

const FORMAT_ACTIONS: SheetAction<CockpitFormat>[] = [
  {
    value: 'zip',
    icon: 'vector-polygon',
    label: 'Shapefile (.zip)',
    detail: 'Boundaries and hazards, for swath guidance',
  },
  {
    value: 'kml',
    icon: 'earth',
    label: 'KML',
    detail: 'Boundaries and hazards, for map apps',
  },
  {
    value: 'gpx',
    icon: 'map-marker-path',
    label: 'GPX',
    detail: 'The stops in order, for a GPS',
  },
  {
    value: 'fpl',
    icon: 'airplane',
    label: 'Garmin flight plan (.fpl)',
    detail: 'The stops in order, for flight apps and panels',
  },
];

/** The returned function asks for a format and shares one job or many. It resolves true once the file is handed over. */
export function useCockpitShare() {
  const showActionSheet = useActionSheet();
  const share = useUseCase(shareToCockpit);
  return async (jobs: readonly JobDetails[]) => {
    const format = await showActionSheet({
      title: 'Share to the cockpit',
      subtitle: 'The file is made on this device, so it needs no signal.',
      actions: FORMAT_ACTIONS,
    });
    return format !== null && (await share.run(jobs, format)).isSuccess;
  };
}
