import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { kml } from '@tmcw/togeojson';
import { DOMParser, type Document, type Element } from '@xmldom/xmldom';
import { noop, omitBy } from 'es-toolkit';
import { createImportRefusal, parseOrRefuse } from '../createImportRefusal';
import type { Layer, LayerFeature } from './layer';

const KML_STYLE_PROPERTY =
  /^(styleUrl|visibility|open|(stroke|fill|icon)(-.+)?|label-.+)$/;

const COMMA_BETWEEN_TUPLES = /, (?<=\d,[-\d.]+, )(?=[-\d.]+,[-\d])/g;

function parseXml(content: Buffer): Document {
  const declaredEncoding = content
    .toString('latin1', 0, 100)
    .match(/encoding=["']((?:iso|windows)-[\d-]+)/i)?.[1];
  const text = legacyHookDecode(content, declaredEncoding).trim();
  // togeojson matches qualified tag names, so namespace prefixes are removed.
  const unprefixedText = text.replace(/<(\/?)[\w.-]+:/g, '<$1');
  return new DOMParser({
    locator: false,
    onError: noop,
    // ArcGIS uses this attribute prefix without declaring it.
    xmlns: { xsi: 'http://www.w3.org/2001/XMLSchema-instance' },
  }).parseFromString(unprefixedText, 'text/xml');
}

function rewriteText(
  document: Document,
  tagName: string,
  rewrite: (text: string) => string,
): void {
  for (const element of Array.from(document.getElementsByTagName(tagName))) {
    element.textContent = rewrite(
      (element.textContent ?? '').trim().replace(/\s+/g, ' '),
    );
  }
}

/** togeojson takes the first ring with coordinates as the outer one, which could make a hole a field. */
function moveHolesLast(document: Document): void {
  for (const polygon of Array.from(document.getElementsByTagName('Polygon'))) {
    const [outerBoundary] = polygon.getElementsByTagName('outerBoundaryIs');
    for (const hole of Array.from(
      polygon.getElementsByTagName('innerBoundaryIs'),
    )) {
      hole.parentNode?.removeChild(hole);
      if (outerBoundary?.textContent?.trim()) {
        polygon.appendChild(hole);
      }
    }
  }
}

function readKmlFeatures(document: Document): LayerFeature[] {
  // Google Earth accepts these separators; togeojson would drop or misread the tuples.
  rewriteText(document, 'coordinates', text =>
    text.replace(COMMA_BETWEEN_TUPLES, ' ').replace(/ ?, ?/g, ','),
  );
  rewriteText(document, 'coord', text => text.replace(/ ?, ?/g, ' '));
  moveHolesLast(document);
  const { features } = kml(document);
  // togeojson sets this property on ground overlays and network links, whose geometry is only an extent.
  const placemarks = features.filter(
    ({ properties }) => !properties?.['@geometry-type'],
  );
  if (placemarks.length === 0 && features.length > 0) {
    throw createImportRefusal(
      'This file holds only pictures or links to other files. Save the shapes themselves as KML or KMZ.',
    );
  }
  return placemarks.map(({ geometry, properties }) => ({
    geometry,
    properties: omitBy(properties ?? {}, (_value, key) =>
      KML_STYLE_PROPERTY.test(String(key)),
    ),
  }));
}

/** togeojson omits a track point's `speed` and `type`, and segments of one point. */
function readGpxPoint(point: Element): LayerFeature {
  const properties = Object.fromEntries(
    Array.from(point.getElementsByTagName('*'), child => [
      child.tagName,
      child.textContent,
    ]),
  );
  return {
    geometry: {
      type: 'Point',
      coordinates: ['lon', 'lat'].map(name => Number(point.getAttribute(name))),
    },
    properties:
      properties.type === 'spraying'
        ? { ...properties, spraying: true }
        : properties,
  };
}

/** `prefix` is the decoded start of `content`. Returns null for XML that is neither KML nor GPX. */
export function readXmlLayer(
  name: string,
  content: Buffer,
  prefix: string,
): Layer | null {
  const rootName = prefix.match(
    /<(?:\w+:)?(gpx|kml|Document|Folder|Placemark)[\s>]/,
  )?.[1];
  if (rootName === 'gpx') {
    const document = parseOrRefuse('This GPX file', () => parseXml(content));
    const features = Array.from(document.getElementsByTagName('trkpt'))
      .filter(point => point.getAttribute('lat') && point.getAttribute('lon'))
      .map(readGpxPoint);
    if (features.length === 0) {
      throw createImportRefusal(
        'This GPX file has no recorded track. Routes and waypoints cannot be imported.',
      );
    }
    return {
      name,
      format: 'gpx',
      features,
      units: { ele: 'm', speed: 'm/s', time: 'utc' },
    };
  }
  return rootName
    ? {
        name,
        format: 'kml',
        features: parseOrRefuse('This KML file', () =>
          readKmlFeatures(parseXml(content)),
        ),
      }
    : null;
}
