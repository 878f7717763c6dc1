import {
  FILE_TOPICS,
  findRecordFilePath,
} from '../services/records/recordFiles';
import { useLocalQuery } from './useLocalQuery';

/** `uri` is undefined while it loads, or when the photo is not on this device. */
export function usePhotoUris(photoIds: readonly string[]) {
  const urisById = useLocalQuery({
    queryKey: ['photoUris', photoIds],
    topics: [FILE_TOPICS.photos],
    keepsPreviousData: true,
    async read(services) {
      const uris: Record<string, string> = {};
      for (const id of photoIds) {
        const path = await findRecordFilePath(services, { kind: 'photos', id });
        if (path) {
          uris[id] = await services.adapters.fileStorage.getDisplayUri(path);
        }
      }
      return uris;
    },
  }).data;
  return photoIds.map(id => ({ id, uri: urisById?.[id] }));
}
