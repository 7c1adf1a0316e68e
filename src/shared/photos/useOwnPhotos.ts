import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services';
import { buildRecordKey, compareByCreationTime, readRecords, useSession } from '../sync';
import type { DisplayedPhoto } from './PhotoViewer';
import { getPhotoPath, listStoredPhotoIds } from '../sync/photoFiles.service';
import { buildRecordQueryKey } from '../sync/records.service';

export interface PhotoParent {
  kind: 'review' | 'mapFeature';
  id: string;
}

/** Returns the user's photos of a review or map feature, from the phone's own files. */
export function useOwnPhotos(parent: PhotoParent): DisplayedPhoto[] {
  const services = useServices();
  const accountId = useSession()?.userId ?? '';
  const parentKey = buildRecordKey(parent.kind, parent.id);
  const { data } = useQuery({
    queryKey: [...buildRecordQueryKey(['photo']), accountId, parentKey, 'files'],
    async queryFn() {
      const photos = await readRecords(services.database, accountId, 'photo', parentKey);
      const storedIds = await listStoredPhotoIds(services);
      return Promise.all(
        photos.sort(compareByCreationTime).map(async ({ id, isPending, rejection }) => ({
          id,
          uri: storedIds.has(id) ? await services.files.resolveUri(getPhotoPath(id)) : null,
          syncState: { isPending, rejection },
        })),
      );
    },
    staleTime: Infinity,
  });
  return data ?? [];
}
