import {
  estimateArea,
  findAreaProblem,
  RefusalError,
  type OfflineAreaInput,
} from '@swathline/domain';
import type { UseCaseContext } from './UseCaseContext';

/** Resolves once the area is queued. It downloads whenever there is signal. */
export async function downloadOfflineArea(
  { mapTiles }: UseCaseContext,
  input: OfflineAreaInput,
): Promise<void> {
  const { serverCatalog } = mapTiles.store.getState();
  if (!serverCatalog) {
    throw new RefusalError('service_unavailable');
  }
  const { availableByteCount } = await mapTiles.getStorageUsage();
  const problem = findAreaProblem(
    estimateArea(serverCatalog, input),
    availableByteCount,
  );
  if (problem) {
    throw new RefusalError('invalid_payload', problem);
  }
  await mapTiles.addArea(input);
}
