import { expect, test } from '../support/fixtures';

test('"lake" with dogs allowed and easy gives only such trails', async ({ app, page }) => {
  await app.launch('/search');
  await app.searchFor('lake');

  await app.getButton('Filters').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', { name: 'Easy' }).click();
  await sheet.getByRole('checkbox', { name: 'Dogs allowed' }).click();
  const response = page.waitForResponse(/\/places\/\?.*dogsAllowed=true/);
  await app.getButton('Show 3 trails').click();

  const { results } = await (await response).json();
  expect(results).toEqual(
    Array(3).fill(
      expect.objectContaining({
        name: expect.stringContaining('Lake'),
        dogsAllowed: true,
        difficulty: 'easy',
      }),
    ),
  );
  await expect(page.getByTestId('place-card')).toHaveText(Array(3).fill(/Lake.*Easy/));
});
