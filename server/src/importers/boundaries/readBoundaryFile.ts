import {
  findNameColumn,
  formatNumber,
  LAYER_NAME_COLUMN,
  LIMITS,
  type BoundaryFile,
  type FieldCandidate,
} from '@swathline/domain';
import { uniq } from 'es-toolkit';
import { createImportRefusal } from '../createImportRefusal';
import type { Layer, LayerFeature } from '../formats/layer';
import { readLayers } from '../formats/readLayers';
import { BoundaryIndex } from './BoundaryIndex';
import { extractBoundaries, POINT_REASON } from './extractBoundaries';
import { isCoverageLayer } from './isCoverageLayer';
import { tabulateAttributes } from './tabulateAttributes';

const COVERAGE_REASON =
  'These are the swaths of an as-applied log. Attach the file to a record instead.';
const DUPLICATE_REASON = 'The same boundary is in this file twice.';

type SourceFeature = LayerFeature & { layer: Layer; featureNumber: number };
type SourceField = Omit<FieldCandidate, 'values'> & { feature: SourceFeature };

function describeFeature({
  properties,
  layer,
  featureNumber,
}: SourceFeature): string {
  const { columns, rows } = tabulateAttributes([properties]);
  const name = rows[0]?.[findNameColumn(columns) ?? -1];
  return name ?? `Shape ${featureNumber}${layer.name && ` (${layer.name})`}`;
}

/** Separate features of one layer are separate fields even with equal boundaries, since their attributes differ. */
function isCopyOf(
  feature: SourceFeature,
  original: SourceFeature | undefined,
): boolean {
  return (
    original !== undefined &&
    (original === feature || original.layer !== feature.layer)
  );
}

function collectFields(features: SourceFeature[]) {
  const fields: SourceField[] = [];
  const skipped: BoundaryFile['skipped'] = [];
  const boundaryIndex = new BoundaryIndex<SourceField>();
  for (const feature of features) {
    for (const part of extractBoundaries(feature.geometry)) {
      if (
        'reason' in part ||
        isCopyOf(feature, boundaryIndex.findMatch(part)?.feature)
      ) {
        skipped.push({
          label: describeFeature(feature),
          reason: 'reason' in part ? part.reason : DUPLICATE_REASON,
        });
      } else {
        const field = {
          ...part,
          featureNumber: feature.featureNumber,
          feature,
        };
        boundaryIndex.addEntry(field);
        fields.push(field);
      }
    }
    if (fields.length > LIMITS.importFields) {
      throw createImportRefusal(
        `This file has more than ${formatNumber(LIMITS.importFields)} fields. Export fewer at a time.`,
      );
    }
  }
  return { fields, skipped };
}

function describeEmptyResult(skipped: BoundaryFile['skipped']): string {
  const reasons = uniq(skipped.map(({ reason }) => reason));
  return reasons.length === 1 && reasons[0] === POINT_REASON
    ? 'This file has only points, and no field boundaries. If it is an as-applied log, attach it to a record instead.'
    : ['This file has no usable field boundaries.', ...reasons].join(' ');
}

/** Throws RefusalError unless the file yields at least one valid boundary. */
export function readBoundaryFile(content: Buffer): BoundaryFile {
  const layers = readLayers(content);
  if (layers.length === 0) {
    throw createImportRefusal(
      'This is not a boundary file. Choose a zipped shapefile, or a KML, KMZ or GeoJSON file.',
    );
  }
  const coverageLayers = new Set(layers.filter(isCoverageLayer));
  const { fields, skipped } = collectFields(
    layers.flatMap(layer =>
      coverageLayers.has(layer)
        ? []
        : layer.features.map((feature, index) => ({
            ...feature,
            layer,
            featureNumber: index + 1,
          })),
    ),
  );
  for (const { name } of coverageLayers) {
    skipped.push({ label: name, reason: COVERAGE_REASON });
  }
  if (fields.length === 0) {
    throw createImportRefusal(describeEmptyResult(skipped));
  }
  const hasSeveralLayers =
    fields[0]?.feature.layer !== fields.at(-1)?.feature.layer;
  const { columns, rows } = tabulateAttributes(
    fields.map(({ feature: { properties, layer } }) =>
      hasSeveralLayers
        ? { ...properties, [LAYER_NAME_COLUMN]: layer.name }
        : properties,
    ),
  );
  return {
    columns,
    fields: fields.map(({ feature: _feature, ...field }, index) => ({
      ...field,
      values: rows[index]!,
    })),
    skipped,
  };
}
