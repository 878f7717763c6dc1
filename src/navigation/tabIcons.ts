import type { IconName } from '../components/ui';
import type { TabParams } from './routeParams';

export type TabName = keyof TabParams;

export const TAB_ICONS: Record<TabName, IconName> = {
  Today: 'format-list-numbered',
  Map: 'map-outline',
  Dispatch: 'send-outline',
  Fields: 'vector-polygon',
  Records: 'clipboard-check-outline',
  Settings: 'cog-outline',
};

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];
