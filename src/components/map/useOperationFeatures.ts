import { isPointInPolygon, type LonLat } from '@swathline/domain';
import { useMemo } from 'react';
import type { MapViewport } from '../../device';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import {
  buildOperationFeatures,
  type OperationAppearance,
} from './scene/buildOperationFeatures';
import { getSceneRegion, readOperationScene } from './scene/readOperationScene';

/** The operation's fields, hazards and obstacles in `viewport`, simplified and capped. A null `viewport` reads nothing. */
export function useOperationFeatures(
  viewport: MapViewport | null,
  { isEmphasized, hiddenIds }: OperationAppearance = {},
) {
  const region = viewport && getSceneRegion(viewport);
  const { data: scene } = useLocalQuery({
    queryKey: ['operationScene', region],
    topics: ['field', 'hazard', 'obstacle'],
    read: async ({ database }) =>
      region && readOperationScene(database, region),
    keepsPreviousData: true,
  });
  const hiddenIdList = hiddenIds?.join();
  return {
    features: useMemo(
      () =>
        scene &&
        buildOperationFeatures(scene, {
          isEmphasized,
          hiddenIds: hiddenIdList?.split(','),
        }),
      [scene, isEmphasized, hiddenIdList],
    ),
    isTruncated: scene?.isTruncated ?? false,
    findFieldIdAt: (point: LonLat) =>
      scene?.fields
        .filter(field => isPointInPolygon(point, field.boundary))
        .at(-1)?.id ?? null,
  };
}
