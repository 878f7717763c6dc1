import { formatCount } from '@swathline/domain';
import { sumBy } from 'es-toolkit';
import type { TileProgress } from '../../repositories/tilePinRepository';
import type {
  DownloadBlocker,
  JobLayerProgress,
  TileState,
} from '../../services/tiles/tileState';
import type { Tone } from '../../theme/themes';
import { TILE_LAYER_NOUNS } from '../map/tileLayerOptions';
import type { IconName } from '../ui/Icon';

export interface Readiness {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
}

export const BLOCKER_TEXTS: Record<DownloadBlocker, string> = {
  offline: 'The download continues when you have signal.',
  uploading: 'The download continues after your work is sent.',
  storageFull:
    'This device is almost full, and the rest is kept for records. Free some storage to continue.',
  requestFailed:
    'The server is not sending the map right now. Trying again shortly.',
};

/** Rounds down, so 100 means that nothing is missing. */
export function getPercentSaved(progressList: readonly TileProgress[]): number {
  const tileCount = sumBy(progressList, progress => progress.tileCount);
  const missingCount = sumBy(progressList, progress => progress.missingCount);
  return tileCount === 0
    ? 100
    : Math.floor((100 * (tileCount - missingCount)) / tileCount);
}

function describeIncompleteLayers(
  jobLayers: JobLayerProgress[],
  blocker: DownloadBlocker | null,
): Readiness {
  const percent = getPercentSaved(jobLayers);
  if (!blocker) {
    return {
      tone: 'info',
      icon: 'progress-download',
      title: `Saving maps for offline · ${percent}%`,
    };
  }
  const missingParts = jobLayers
    .filter(layer => layer.missingCount > 0)
    .map(
      layer =>
        `${100 - getPercentSaved([layer])}% of the ${TILE_LAYER_NOUNS[layer.layerName]}`,
    );
  return {
    tone: blocker === 'storageFull' ? 'danger' : 'warning',
    icon: 'map-marker-alert-outline',
    title: 'Maps not ready for offline',
    detail: `Missing ${missingParts.join(' and ')}. ${BLOCKER_TEXTS[blocker]}`,
  };
}

/** Whether the maps of the member's open jobs are on the device; null when there are no such jobs. */
export function describeReadiness({
  jobLayers,
  serverCatalog,
  blocker,
}: TileState): Readiness | null {
  if (!jobLayers) {
    return null;
  }
  if (!serverCatalog) {
    return {
      tone: 'info',
      icon: 'progress-download',
      title: 'Maps not saved for offline yet',
    };
  }
  if (jobLayers.some(layer => layer.missingCount > 0)) {
    return describeIncompleteLayers(jobLayers, blocker);
  }
  const gaps = jobLayers
    .filter(layer => layer.uncoveredFieldCount > 0)
    .map(
      layer =>
        `The ${TILE_LAYER_NOUNS[layer.layerName]} does not cover ${formatCount(layer.uncoveredFieldCount, 'field')}.`,
    );
  return gaps.length > 0
    ? {
        tone: 'warning',
        icon: 'map-marker-alert-outline',
        title: 'Some fields have no map',
        detail: `${gaps.join(' ')} Boundaries and hazards still show.`,
      }
    : {
        tone: 'success',
        icon: 'check-circle-outline',
        title:
          jobLayers.length > 0
            ? 'Ready for offline'
            : 'Ready for offline, without imagery or charts',
      };
}
