import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useToast } from '../components';
import { type Services, useServices } from '../services';
import type { Mutation } from '../sync';
import type { DisplayedPhoto } from './PhotoViewer';
import { type PhotoParent, useOwnPhotos } from './useOwnPhotos';
import {
  deleteUnusedPhotoFiles,
  getDraftPhotoIds,
  getPhotoPath,
  registerPhotoFile,
} from '../sync/photoFiles.service';

export const MAX_PHOTO_COUNT = 6;
const MAX_PHOTO_MEGABYTES = 20;

export interface PhotoDraft {
  photos: DisplayedPhoto[];
  hasChanges: boolean;
  addPhotos: (source: 'library' | 'camera') => Promise<void>;
  removePhoto: (photoId: string) => void;
  /** Returns the mutations that save the draft. They belong after that of the parent. */
  listMutations: () => Mutation[];
}

/** Copies a picked photo into app storage, and resolves to its URI, or to null if it is too large. */
async function importPhoto(
  services: Services,
  photoId: string,
  sourceUri: string,
): Promise<string | null> {
  const { files } = services;
  const path = getPhotoPath(photoId);
  await registerPhotoFile(services, photoId);
  await files.importFile(sourceUri, path);
  const sizeBytes = (await files.getFileSize(path)) ?? 0;
  return sizeBytes > MAX_PHOTO_MEGABYTES * 1e6 ? null : files.resolveUri(path);
}

/** Holds a form's unsaved changes to the photos of `parent`. */
export function usePhotoDraft(parent: PhotoParent): PhotoDraft {
  const services = useServices();
  const showToast = useToast();
  const savedPhotos = useOwnPhotos(parent);
  const [importedIds] = useState(() => new Set<string>());
  const [addedPhotos, setAddedPhotos] = useState<(DisplayedPhoto & { createdAt: string })[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const photos = [
    ...savedPhotos.filter(({ id }) => !removedIds.includes(id) && !importedIds.has(id)),
    ...addedPhotos,
  ];

  useEffect(
    () => () => {
      importedIds.forEach((id) => getDraftPhotoIds(services).delete(id));
      // If this fails, the next launch deletes the files.
      if (importedIds.size > 0) deleteUnusedPhotoFiles(services).catch(() => undefined);
    },
    [services, importedIds],
  );

  async function pickPhotos(source: 'library' | 'camera'): Promise<void> {
    const remainingCount = MAX_PHOTO_COUNT - photos.length;
    const { photoPicker, location } = services;
    const sourceUris = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickFromLibrary(remainingCount));
    if (sourceUris === 'permissionDenied')
      return showToast({
        message: 'Allow camera access to take a photo.',
        action: { label: 'Settings', onPress: () => void location.openSettings() },
      });
    for (const sourceUri of sourceUris.slice(0, remainingCount)) {
      const id = randomUUID();
      importedIds.add(id);
      getDraftPhotoIds(services).add(id);
      const uri = await importPhoto(services, id, sourceUri);
      const createdAt = new Date().toISOString();
      if (uri) setAddedPhotos((previous) => [...previous, { id, uri, createdAt }]);
      else showToast({ message: `A photo can be up to ${MAX_PHOTO_MEGABYTES} MB.` });
    }
  }

  return {
    photos,
    hasChanges: addedPhotos.length + removedIds.length > 0,
    addPhotos: (source) =>
      pickPhotos(source).catch(() =>
        showToast({ message: 'Couldn’t add that photo. Check your free storage and try again.' }),
      ),
    removePhoto(photoId) {
      if (importedIds.has(photoId)) setAddedPhotos(addedPhotos.filter(({ id }) => id !== photoId));
      else setRemovedIds([...removedIds, photoId]);
    },
    listMutations: () => [
      ...removedIds.map((id): Mutation => ({ kind: 'photo', id, operation: 'delete' })),
      ...addedPhotos.map(({ id, createdAt }): Mutation => {
        const parentField =
          parent.kind === 'review' ? { reviewId: parent.id } : { featureId: parent.id };
        return {
          kind: 'photo',
          id,
          operation: 'create',
          fields: { ...parentField, createdAt, imagePath: '' },
        };
      }),
    ],
  };
}
