import { mkdirSync } from 'node:fs';

import { createCanvas } from '@napi-rs/canvas';
import fc from 'fast-check';

import type { Mutation } from '@/shared/sync/types';

import { expect, test } from '../support/fixtures';
import { HeadlessPhone, type NetworkFault } from '../support/HeadlessPhone';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const EDIT_COUNT = 1000;
const KINDS = ['userMap', 'mapFeature', 'photo'] as const;
const FAULTS: NetworkFault[] = ['none', 'none', 'none', 'dropRequest', 'dropResponse'];
const createdAt = '2020-01-01T00:00:00Z';

const randomNumbers = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 20 * EDIT_COUNT });
const drawInteger = (limit: number) => randomNumbers.pop()! % limit;
const drawItem = <Item>(items: readonly Item[]) => items[drawInteger(items.length)];

/** Returns an edit of a record that `phone` shows. `value` is unique to the edit. */
async function drawMutation(phone: HeadlessPhone, value: string): Promise<Mutation> {
  const mapId = drawItem(await phone.readRecords('userMap'))?.id;
  const featureId = drawItem((await phone.readRecords('mapFeature')).slice(0, 30))?.id;
  const percentile = drawInteger(100);
  if (!mapId || percentile < 3)
    return {
      kind: 'userMap',
      id: value,
      operation: 'create',
      fields: { name: value, isShown: true, createdAt },
    };
  if (percentile < 4) return { kind: 'userMap', id: mapId, operation: 'delete' };
  if (percentile < 10)
    return { kind: 'userMap', id: mapId, operation: 'update', fields: { name: value } };
  if (!featureId || percentile < 40) {
    const geometry = { type: 'Point' as const, coordinates: [-110, 43] };
    return {
      kind: 'mapFeature',
      id: value,
      operation: 'create',
      fields: { mapId, geometry, name: value, note: '', createdAt },
    };
  }
  if (percentile < 43)
    return {
      kind: 'photo',
      id: value,
      operation: 'create',
      fields: { featureId, createdAt, imagePath: '' },
    };
  if (percentile < 51) return { kind: 'mapFeature', id: featureId, operation: 'delete' };
  return {
    kind: 'mapFeature',
    id: featureId,
    operation: 'update',
    fields: percentile < 75 ? { name: value } : { note: value },
  };
}

/** Every created record that was not deleted, with its updates in order of first delivery. */
function computeExpectedRecords(mutations: Mutation[], deliveredBodies: string[]) {
  const deletedIds = new Set(
    mutations.filter(({ operation }) => operation === 'delete').map(({ id }) => id),
  );
  const records: Record<string, object> = {};
  for (const { id, operation, fields } of mutations) {
    if (operation !== 'create') continue;
    const { mapId, featureId, name, note } = fields as Record<string, string>;
    const parentId = mapId ?? featureId;
    if (!deletedIds.has(id) && (!parentId || parentId in records)) records[id] = { name, note };
  }
  const updates = mutations
    .filter(({ id, operation }) => operation === 'update' && id in records)
    .map((update) => ({
      ...update,
      deliveryIndex: deliveredBodies.indexOf(JSON.stringify(update.fields)),
    }))
    .sort((first, second) => first.deliveryIndex - second.deliveryIndex);
  for (const { id, fields } of updates) records[id] = { ...records[id], ...fields };
  return { records, undeliveredUpdates: updates.filter(({ deliveryIndex }) => deliveryIndex < 0) };
}

async function readAllRecords(phone: HeadlessPhone) {
  const records: { id: string; name?: string; note?: string }[] = (
    await Promise.all(KINDS.map((kind) => phone.readRecords(kind)))
  ).flat();
  // The server refuses a record whose parent the other phone deleted; it stays in the outbox.
  const refusedIds = (await phone.listOutboxEntries()).map(({ id }) => id);
  return Object.fromEntries(
    records
      .filter(({ id }) => !refusedIds.includes(id))
      .map(({ id, name, note }) => [id, { name, note }]),
  );
}

test('two phones converge after 1,000 random edits on a faulty network', async ({ account }, {
  outputDir,
}) => {
  test.slow();
  const deliveredBodies: string[] = [];
  const repeatCallbacks: (() => Promise<unknown>)[] = [];
  mkdirSync(outputDir, { recursive: true });
  const createPhone = async (name: string) =>
    new HeadlessPhone({
      serverUrl: account.serverUrl,
      session: await account.createSession(),
      databasePath: `${outputDir}/${name}.db`,
      photo: createCanvas(8, 8).toBuffer('image/jpeg'),
      onDelivery({ data }, repeatRequest) {
        deliveredBodies.push(data);
        repeatCallbacks.push(repeatRequest);
      },
    });
  const phones = [await createPhone('first'), await createPhone('second')];

  const mutations: Mutation[] = [];
  for (let index = 0; index < EDIT_COUNT; index++) {
    const phone = drawItem(phones)!;
    mutations.push(await drawMutation(phone, `edit-${index}`));
    await phone.saveMutation(mutations[index]!);
    // Fewer sends than edits in every other hundred, so that backlogs form and clear.
    const sendCount = drawInteger(index % 200 < 100 ? 2 : 6);
    for (let sendIndex = 0; sendIndex < sendCount; sendIndex++)
      await phone.runSyncStep('edits', drawItem(FAULTS));
    const percentile = drawInteger(100);
    if (percentile < 15) await phone.runSyncStep('pull', drawItem(FAULTS));
    else if (percentile < 25) await phone.runSyncStep('photos', drawItem(FAULTS));
    else if (percentile < 35) await drawItem(repeatCallbacks)?.();
    else if (percentile < 39) phone.restart();
  }

  // The new phone has only pulled, so it holds exactly what the server holds.
  phones.push(await createPhone('new'));
  for (const step of ['edits', 'photos', 'pull'] as const) {
    for (const phone of phones) while (await phone.runSyncStep(step));
  }

  const { records, undeliveredUpdates } = computeExpectedRecords(mutations, deliveredBodies);
  expect(Object.keys(records).length).toBeGreaterThan(50);
  expect(undeliveredUpdates).toEqual([]);
  for (const phone of phones) expect(await readAllRecords(phone)).toEqual(records);
});
