import {
  isValidLonLat,
  normalizeColumnName,
  parseCoordinates,
  type LonLat,
} from '@swathline/domain';
import { parse } from 'csv-parse/sync';
import {
  createCorruptionRefusal,
  createImportRefusal,
  parseOrRefuse,
} from '../createImportRefusal';
import { findCsvHeader } from '../formats/findCsvHeader';
import type { Layer, LayerFeature } from '../formats/layer';
import { findLogColumns, parseDecimal } from './logColumns';

export const LOG_FORMATS_HINT =
  'Choose a GPX, KML, KMZ or CSV file, or a zipped shapefile.';

function findPositionIndexes(names: string[]) {
  const { latitude, longitude, x, y } = findLogColumns(names);
  const [lon, lat] =
    longitude[0] && latitude[0] ? [longitude[0], latitude[0]] : [x[0], y[0]];
  return lon && lat
    ? { lonIndex: names.indexOf(lon.name), latIndex: names.indexOf(lat.name) }
    : null;
}

/** GPS loggers write the hemisphere in the next column, headed N/S or E/W, and some also write the sign. */
function createCoordinateReader(names: string[], index: number) {
  const hasHemisphereColumn = /^(ns|ew)$/.test(
    normalizeColumnName(names[index + 1] ?? ''),
  );
  return (cells: string[]) => {
    const text = cells[index] ?? '';
    return hasHemisphereColumn && /^[SW]$/i.test(cells[index + 1] ?? '')
      ? text.replace(/^-?/, '-')
      : text;
  };
}

function parsePosition(
  lonText: string,
  latText: string,
  rowNumber: number,
): LonLat {
  const position: LonLat = [parseDecimal(lonText), parseDecimal(latText)];
  if (isValidLonLat(position)) {
    return position;
  }
  const result = position.some(Number.isNaN)
    ? parseCoordinates(`lat ${latText} lon ${lonText}`)
    : null;
  if (!result?.isValid) {
    throw createImportRefusal(
      `Row ${rowNumber} has latitude "${latText.slice(0, 40)}" and longitude "${lonText.slice(0, 40)}", which is not a position. Export the log in WGS84 degrees.`,
    );
  }
  return result.point;
}

/** Rows without a position, such as units, totals, repeated headers and lost fixes, are not points. */
export function readCsvLayer(name: string, content: Buffer): Layer {
  const header = findCsvHeader(
    content,
    cells => findPositionIndexes(cells) !== null,
  );
  if (!header) {
    throw createImportRefusal(
      `This file has no latitude and longitude columns. ${LOG_FORMATS_HINT}`,
    );
  }
  const { lonIndex, latIndex } = findPositionIndexes(header.names)!;
  const readLongitude = createCoordinateReader(header.names, lonIndex);
  const readLatitude = createCoordinateReader(header.names, latIndex);
  const knownColumns = Object.values(findLogColumns(header.names))
    .flat()
    .map(column => [column.name, header.names.indexOf(column.name)] as const);
  const rows = parseOrRefuse('This CSV file', () =>
    parse(content, header.options),
  );
  const [previousRow = [], lastRow = []] = rows.slice(-2);
  const hasFinalNewline = /[\r\n]/.test(content.subarray(-2).toString());
  if (
    !hasFinalNewline &&
    lastRow.length < previousRow.length &&
    /^[-\d]/.test(lastRow[0] ?? '')
  ) {
    throw createCorruptionRefusal('This CSV file');
  }
  const features = rows.flatMap((cells, index): LayerFeature | [] => {
    const [lonText, latText] = [readLongitude(cells), readLatitude(cells)];
    const isSummaryRow = /^(#|(grand )?totals?\b|sum\b|average\b)/i.test(
      cells[0] ?? '',
    );
    if (
      isSummaryRow ||
      lonText === header.names[lonIndex] ||
      !/\p{Nd}/u.test(lonText) ||
      !/\p{Nd}/u.test(latText)
    ) {
      return [];
    }
    return {
      geometry: {
        type: 'Point',
        coordinates: parsePosition(
          lonText,
          latText,
          header.firstRowNumber + index,
        ),
      },
      properties: Object.fromEntries(
        knownColumns.map(([column, columnIndex]) => [
          column,
          cells[columnIndex],
        ]),
      ),
    };
  });
  return { name, format: 'csv', features };
}
