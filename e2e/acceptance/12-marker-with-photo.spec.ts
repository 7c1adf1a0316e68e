import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { ChangePage } from '@/shared/sync/types';

import { expect, test } from '../support/fixtures';

function countPhonePhotoFiles(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('files');
        opening.onsuccess = () => {
          const paths = IDBKeyRange.bound('documents/photos/', 'documents/photos/~');
          const counting = opening.result.transaction('files').objectStore('files').count(paths);
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

test('a deleted marker and its photo are removed locally and after sync', async ({
  app,
  account,
  map,
  page,
  stack,
}) => {
  await app.launch('/my-maps');
  await app.getButton('Sign in').click();
  await account.completeSignIn();
  await app.getButton('New map').click();
  await page.getByLabel('Map name').fill('Water sources');
  await app.getButton('Create map').click();
  await app.getButton('Add marker').click();
  await app.getButton('Done').click();
  await page.getByLabel('Name', { exact: true }).fill('Cold spring');
  await account.addPhoto(await account.loadPicture('Heron Lake'));
  await expect(app.getButton('Remove photo 1')).toBeVisible();
  await app.getButton('Save').click();

  const secondPhone = await account.createSession();
  const pullRecords = async () => {
    const { changes }: ChangePage = await (
      await account.fetchAs(secondPhone, '/api/v1/changes/')
    ).json();
    return {
      marker: changes.find((change) => change.kind === 'mapFeature')?.record,
      photo: changes.find((change) => change.kind === 'photo')?.record,
    };
  };
  await expect
    .poll(pullRecords)
    .toMatchObject({ marker: { name: 'Cold spring' }, photo: { imagePath: expect.any(String) } });
  const { imagePath } = (await pullRecords()).photo!;
  const listServerFiles = () =>
    readdirSync(`${stack.directory}/media`, { recursive: true }).filter((name) =>
      name.includes(imagePath.split('/').at(-3)!),
    );
  expect(listServerFiles()).toHaveLength(2);
  expect(await countPhonePhotoFiles(page)).toBe(1);
  await expect.poll(() => map.listFeatures('user-markers-disc')).toHaveLength(1);

  await app.setAirplaneMode(true);
  await app.getButton('Delete marker').click();
  await app.getButton('Delete').click();
  await expect.poll(() => map.listFeatures('user-markers-disc')).toEqual([]);
  await expect.poll(() => countPhonePhotoFiles(page)).toBe(0);

  await app.setAirplaneMode(false);
  await expect.poll(pullRecords).toEqual({ marker: null, photo: null });
  await expect.poll(listServerFiles).toEqual([]);
});
