import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/preview/deviceStore';

const SERVER_URL_PATTERN = /:\d+\/(api|map)\//;

/** Drives the app in the preview as a user would, and the simulated phone around it. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Launches the app at `path`. A second call is a restart that keeps the phone's data. */
  async launch(path = '/', device: Partial<DeviceState> = {}): Promise<void> {
    await this.page.goto('/preview.css');
    await this.page.evaluate((changes) => {
      const { state } = JSON.parse(localStorage.getItem('simulatedDevice') ?? '{}');
      localStorage.setItem(
        'simulatedDevice',
        JSON.stringify({ state: { ...state, ...changes }, version: 0 }),
      );
    }, device);
    await this.page.goto(path);
    await this.page
      .getByRole('main')
      .getByRole('button')
      .or(this.page.getByRole('tab'))
      .first()
      .waitFor({ timeout: 90_000 });
  }

  async setDevice(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate((state) => void window.deviceStore.setState(state), changes);
  }

  /** Makes the server really unreachable, as well as telling the app so. */
  async setAirplaneMode(isOn: boolean): Promise<void> {
    if (isOn)
      await this.page.route(SERVER_URL_PATTERN, (route) => route.abort('internetdisconnected'));
    else await this.page.unroute(SERVER_URL_PATTERN);
    await this.setDevice({ connectionType: isOn ? 'none' : 'wifi' });
  }

  /** Scrolls the page until the heading called `name` is under the header. */
  async scrollToHeading(name: string): Promise<void> {
    await this.page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
      heading.style.scrollMarginTop = '76px';
      heading.scrollIntoView();
    });
  }

  async dragSlider(quantityName: string, thumb: 'min' | 'max', offsetPx: number): Promise<void> {
    const slider = this.page.getByTestId(`${quantityName} slider`);
    await slider.hover();
    const { x, y, width, height } = (await slider.getByLabel(thumb).boundingBox())!;
    await this.page.mouse.move(x + width / 2, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offsetPx, y + height / 2, { steps: 5 });
    await this.page.mouse.up();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds text on the screen in front; covered screens stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator('main :not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async searchFor(queryText: string, kindTab = 'Trails'): Promise<void> {
    await this.openTab('Search');
    await this.openTab(kindTab);
    await this.page.getByRole('searchbox').fill(queryText);
    // The list recycles cards, so callers must not touch one until the results have arrived.
    if (queryText)
      await this.page.getByLabel(`Results for ${queryText}`, { exact: true }).waitFor();
  }

  getResultCard(name: string): Locator {
    return this.page
      .getByTestId('place-card')
      .filter({ has: this.page.getByText(name, { exact: true }) })
      .first();
  }

  async openPlace(name: string, kindTab = 'Trails'): Promise<void> {
    await this.searchFor(name, kindTab);
    await this.getResultCard(name).click();
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
}
