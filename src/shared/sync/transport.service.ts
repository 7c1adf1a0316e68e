// Single steps of a sync. Each request carries the token of the session that it was started for,
// so one account's changes are never sent as another's.
import { type AxiosRequestConfig, isAxiosError } from 'axios';

import { countServerError, deleteEntry, findSendableEntry, rejectEntry } from './outbox.repository';
import { getPhotoPath, registerPhotoFile } from './photoFiles.service';
import { readCursor, storeChanges, writeCursor } from './records.repository';
import { type QueueName, RECORD_KINDS, RESOURCES } from './resources.config';
import { buildAuthorizationHeader } from './sessionStore';
import type { Change, ChangePage, LocalRecord, OutboxEntry, Session } from './types';
import { getApiClient } from '../api/apiClient';
import { describeError, isTransientError } from '../api/errors';
import type { components } from '../api/schema.generated';
import type { Services } from '../services';

export const FILE_TRANSFER_TIMEOUT_MS = 5 * 60_000;
// No screen waits for a mutation, and a queue whose every attempt times out never drains.
const MUTATION_TIMEOUT_MS = 30_000;
const METHOD_BY_OPERATION = { create: 'PUT', update: 'PATCH', delete: 'DELETE' };

/** Returns the server's message without the API's field name. */
export function describeRejection(error: unknown): string {
  const body = isAxiosError<components['schemas']['Error'] | null>(error)
    ? error.response?.data
    : null;
  return Object.values(body?.fieldErrors ?? {})[0] ?? describeError(error);
}

/**
 * Sends the next entry of `queue` and resolves to it with its outcome, or to null if there is none.
 * If it throws, the entry stays queued.
 */
export async function pushNextEntry(
  services: Services,
  { userId, token }: Session,
  queue: QueueName,
): Promise<OutboxEntry | null> {
  const { database } = services;
  const kinds = RECORD_KINDS.filter((kind) => RESOURCES[kind].queue === queue);
  const entry = await findSendableEntry(database, userId, kinds);
  if (!entry) return null;

  let change: Change;
  try {
    change = await sendEntry(services, token, entry);
  } catch (error) {
    const status = isAxiosError(error) ? error.response?.status : undefined;
    if (status && status >= 500) await countServerError(database, entry);
    if (status === 401 || isTransientError(error)) throw error;
    const rejection = describeRejection(error);
    await database.runTransaction((transaction) =>
      rejectEntry(transaction, userId, entry, rejection),
    );
    return { ...entry, rejection };
  }
  await database.runTransaction(async (transaction) => {
    await storeChanges(transaction, userId, [change]);
    await deleteEntry(transaction, entry);
  });
  return entry;
}

async function sendEntry(
  services: Services,
  token: string,
  { kind, id, operation, fields, mutationId }: OutboxEntry,
): Promise<Change> {
  const headers = buildAuthorizationHeader(token);
  const content: AxiosRequestConfig =
    kind === 'photo' && operation === 'create'
      ? {
          headers: { ...headers, 'Content-Type': 'application/octet-stream' },
          params: { ...fields, mutationId },
          data: await services.files.readFile(getPhotoPath(id)),
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        }
      : { headers, params: { mutationId }, data: operation === 'delete' ? undefined : fields };
  const response = await getApiClient(services).request<Change>({
    method: METHOD_BY_OPERATION[operation],
    url: `/${RESOURCES[kind].path}/${id}/`,
    timeout: MUTATION_TIMEOUT_MS,
    ...content,
  });
  return response.data;
}

export async function pullNextPage(
  services: Services,
  { userId, token }: Session,
): Promise<ChangePage> {
  const cursor = await readCursor(services.database, userId);
  const { data: page } = await getApiClient(services).get<ChangePage>('/changes/', {
    params: { cursor },
    headers: buildAuthorizationHeader(token),
  });
  if (page.changes.length === 0) return page;
  await services.database.runTransaction(async (transaction) => {
    // Signing out, or a concurrent pull, may have moved the cursor during the request.
    if ((await readCursor(transaction, userId)) !== cursor) return;
    await storeChanges(transaction, userId, page.changes);
    await writeCursor(transaction, userId, page.cursor);
  });
  return page;
}

export async function downloadPhoto(
  services: Services,
  { token }: Session,
  { id, imagePath }: LocalRecord<'photo'>,
): Promise<void> {
  const { status, data } = await getApiClient(services).get<ArrayBuffer>(imagePath, {
    baseURL: services.serverUrl,
    headers: buildAuthorizationHeader(token),
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    // 404 means that another phone has deleted the photo since the last pull.
    validateStatus: (code) => code === 200 || code === 404,
  });
  if (status === 404) return;
  await services.files.writeFile(getPhotoPath(id), new Uint8Array(data));
  await registerPhotoFile(services, id);
}
