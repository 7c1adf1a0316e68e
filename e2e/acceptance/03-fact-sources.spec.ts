import { expect, test } from '../support/fixtures';

const FACT_COUNT = 10;

test('each fact of a trail shows its source and date', async ({ app, page }) => {
  await app.launch('/search');

  await app.openPlace('Larkspur Lake');

  await expect(page.getByTestId('fact')).toHaveText(
    Array(FACT_COUNT).fill(/Demo data · Checked (today|\w{3}\s\d)/),
  );
});
