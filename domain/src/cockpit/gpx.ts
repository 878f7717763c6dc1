import type { LonLat } from '../model';
import { formatXmlDecimal, writeXml } from './writeXml';

export function createGpxPosition([lon, lat]: LonLat) {
  return { '@_lat': formatXmlDecimal(lat), '@_lon': formatXmlDecimal(lon) };
}

export function writeGpx(content: Record<string, unknown>): string {
  return writeXml({
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Swathline',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      ...content,
    },
  });
}
