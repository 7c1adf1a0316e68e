import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import type { WalkState } from '../../dev/preview/walkStore';

/** Drives a hike: the app's controls and the simulated hiker. */
export class HikeDriver {
  constructor(private readonly app: AppDriver) {}

  async setWalk(changes: Partial<WalkState>): Promise<void> {
    await this.app.page.evaluate(
      (state) => void window.simulatedWalk.store.setState(state),
      changes,
    );
  }

  getWalk(): Promise<WalkState> {
    return this.app.page.evaluate(() => window.simulatedWalk.store.getState());
  }

  /** Presses Start on the Record or Follow screen. Fixes then come only from `advanceWalk`. */
  async startHike(): Promise<void> {
    await this.setWalk({ speedFactor: 0 });
    await this.app.getButton('Start hike').click();
    await expect(this.app.getButton('Pause')).toBeVisible();
  }

  async advanceWalk(durationS: number, fixIntervalS = 1): Promise<void> {
    await this.app.page.evaluate(
      (walk) => window.simulatedWalk.advanceWalk(walk.durationS, walk.fixIntervalS),
      { durationS, fixIntervalS },
    );
  }

  /** Picks files on the Activities screen. */
  async importFiles(contentsByName: Record<string, Uint8Array>): Promise<void> {
    const chooser = this.app.page.waitForEvent('filechooser');
    await this.app.getButton('Import files').click();
    await (
      await chooser
    ).setFiles(
      Object.entries(contentsByName).map(([name, content]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      })),
    );
  }
}
