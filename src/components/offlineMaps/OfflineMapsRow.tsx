import { formatCount } from '@swathline/domain';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import type { TileState } from '../../services/tiles/tileState';
import { SettingsLinkRow } from '../settings/SettingsLinkRow';
import { getPercentSaved } from './describeReadiness';

function summarizeAreas({ areas }: TileState): string {
  if (!areas?.length) {
    return 'Download an area for use without signal';
  }
  const percent = getPercentSaved(areas);
  return `${formatCount(areas.length, 'area')}${percent < 100 ? `, ${percent}%` : ''} saved`;
}

export function OfflineMapsRow() {
  const summary = useStore(useMemberServices().mapTiles.store, summarizeAreas);
  return (
    <SettingsLinkRow
      route="OfflineAreas"
      icon="map-outline"
      label="Offline maps"
      detail={summary}
    />
  );
}
