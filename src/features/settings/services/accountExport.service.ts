import { getApiClient } from '@/shared/api';
import type { Services } from '@/shared/services';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/shared/sync';

const PHOTOS_PER_PART = 50;
export const EXPORT_DIRECTORY = 'cache/account-export';

export function countExportParts(photoCount: number): number {
  return Math.max(Math.ceil(photoCount / PHOTOS_PER_PART), 1);
}

/** Downloads one part of the account's export and opens the share sheet with it. */
export async function shareAccountExport(services: Services, part: number): Promise<void> {
  const { data } = await getApiClient(services).get<ArrayBuffer>('/account/export/', {
    params: { part },
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  const path = `${EXPORT_DIRECTORY}/tarnway-account-${part}.zip` as const;
  await services.files.writeFile(path, new Uint8Array(data));
  await services.shareSheet.shareFile(path, {
    mimeType: 'application/zip',
    uti: 'public.zip-archive',
  });
}
