import type * as Maps from 'react-native-maps';
import type { PlatformName } from '../types';

export interface MapDependencies {
  maps: Pick<
    typeof Maps,
    'default' | 'Marker' | 'Polygon' | 'Polyline' | 'UrlTile'
  >;
  platform: PlatformName;
  /** Converts a FileStorage path to an absolute one. */
  resolvePath(path: string): string;
}

export interface ViewSize {
  width: number;
  height: number;
}
