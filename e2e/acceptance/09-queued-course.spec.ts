import { expect, test } from '../support/fixtures';
import { HikeDriver } from '../support/HikeDriver';

test('queues a course offline and sends it when the connection returns', async ({ app }) => {
  const hike = new HikeDriver(app);
  await app.launch('/send-route?placeId=heron-lake-f207165df3');
  await expect(app.getText('Demo watch')).toBeVisible();
  await app.setDevice({ connectionType: 'none' });

  await app.getButton('Send course').click();
  await expect(app.getText('Queued for Demo watch')).toBeVisible();

  await app.launch('/devices');
  await expect(app.getText('Demo watch · Waiting for a connection')).toBeVisible();
  expect((await hike.getWalk()).receivedCourseNames).toEqual([]);

  await app.setDevice({ connectionType: 'cellular' });
  await expect(app.getText('Sent Heron Lake to Demo watch')).toBeVisible();
  await expect(app.getText('Waiting for a connection')).toBeHidden();
  expect((await hike.getWalk()).receivedCourseNames).toEqual(['Heron-Lake.gpx']);
});
