import type { Schemas } from '@/shared/api';
import type { SqlExecutor } from '@/shared/database';

import { parsePage, serializePage } from './storedPage.service';

/** What the phone stores for a place. Pictures are base64 WebP. */
export interface PlaceDocuments {
  page: Schemas['Place'];
  hazards: Schemas['HazardReport'];
  forecast: Schemas['Forecast'];
  heroPicture: string;
  squarePicture: string;
}

export async function readPlaceDocument<Name extends keyof PlaceDocuments>(
  executor: SqlExecutor,
  placeId: string,
  name: Name,
): Promise<PlaceDocuments[Name] | null> {
  const [row] = await executor.execute<{ content: string }>(
    'SELECT content FROM place_documents WHERE place_id = ? AND name = ?',
    [placeId, name],
  );
  if (!row) return null;
  const parseContent = name === 'page' ? parsePage : JSON.parse;
  return parseContent(row.content);
}

/** Returns the number of characters written. */
export async function writePlaceDocuments(
  executor: SqlExecutor,
  placeId: string,
  documents: Partial<PlaceDocuments>,
): Promise<number> {
  let characterCount = 0;
  for (const [name, value] of Object.entries(documents)) {
    const content =
      name === 'page' ? serializePage(value as Schemas['Place']) : JSON.stringify(value);
    await executor.execute('REPLACE INTO place_documents VALUES (?, ?, ?)', [
      placeId,
      name,
      content,
    ]);
    characterCount += content.length;
  }
  return characterCount;
}

export async function markPlaceViewed(executor: SqlExecutor, placeId: string): Promise<void> {
  await executor.execute('INSERT OR IGNORE INTO viewed_places VALUES (?)', [placeId]);
}
