import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { canTransferLargeData } from '@/shared/network/connectionStore';
import { scopeToServices, type Services } from '@/shared/services';

import type { OfflineRegion, RegionRequest, RegionStatus, StepProgress } from '../types';
import { DownloadError } from './DownloadError';
import {
  deleteRegionData,
  expireRegionPlaces,
  listRegions,
  markRegionQueued,
  saveRegion,
} from './region.repository';
import {
  describeDownloadFailure,
  downloadRegion,
  isTransientFailure,
} from './regionDownload.service';

export const RETRY_DELAY_MS = 60_000;
const PENDING_STATUSES: RegionStatus[] = ['queued', 'waiting_network', 'downloading'];

interface QueueState {
  /** Newest first. */
  regions: OfflineRegion[];
  progressByRegionId: Record<string, StepProgress>;
}

/** Downloads regions one at a time, oldest first, while the connection allows it. */
class DownloadQueue {
  readonly store = createStore<QueueState>(() => ({ regions: [], progressByRegionId: {} }));
  private readonly mutex = new Mutex();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private activeDownload: {
    regionId: string;
    controller: AbortController;
    completion: Promise<void>;
  } | null = null;
  private isStopped = true;

  constructor(private readonly services: Services) {}

  /** Loads the stored regions, and resumes those that were pending. */
  async start(): Promise<void> {
    this.store.setState({ regions: await listRegions(this.services.database) });
    this.isStopped = false;
    await this.schedule();
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    return this.schedule();
  }

  /** Marks a ready region as failed if its map is gone, as after a restore onto a new phone. */
  async verifyReadyRegions(): Promise<void> {
    for (const { id, status } of this.store.getState().regions) {
      if (status !== 'ready' || (await this.services.offlinePacks.getPackStatus(id))?.isComplete)
        continue;
      const failureMessage = await describeDownloadFailure(
        this.services,
        new DownloadError('incomplete'),
      );
      await this.changeRegion(id, {
        status: 'failed',
        failureMessage,
        sizeBytes: 0,
        completedAtMs: null,
      });
    }
  }

  async addRegion(request: RegionRequest): Promise<void> {
    const region: OfflineRegion = {
      ...request,
      id: randomUUID(),
      status: 'queued',
      failureMessage: '',
      sizeBytes: 0,
      createdAtMs: Date.now(),
      completedAtMs: null,
    };
    await saveRegion(this.services.database, region);
    this.store.setState(({ regions }) => ({ regions: [region, ...regions] }));
    await this.schedule();
  }

  pauseRegion(regionId: string): Promise<void> {
    return this.interruptRegion(regionId, () => this.changeRegion(regionId, { status: 'paused' }));
  }

  resumeRegion(regionId: string): Promise<void> {
    return this.interruptRegion(regionId, () => this.changeRegion(regionId, { status: 'queued' }));
  }

  updateRegion(regionId: string): Promise<void> {
    return this.interruptRegion(regionId, async () => {
      await expireRegionPlaces(this.services.database, regionId);
      await this.changeRegion(regionId, { status: 'queued' });
    });
  }

  deleteRegion(regionId: string): Promise<void> {
    return this.interruptRegion(regionId, async () => {
      await this.services.offlinePacks.deletePack(regionId);
      await deleteRegionData(this.services.database, regionId);
      this.store.setState(({ regions }) => ({
        regions: regions.filter(({ id }) => id !== regionId),
      }));
    });
  }

  /** Starts, holds or stops downloads to match the connection. */
  schedule(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const canDownload = canTransferLargeData(this.services);
      if (!canDownload || this.isStopped) await this.abortActiveDownload();
      if (this.isStopped) return;
      const pendingRegions = this.store
        .getState()
        .regions.filter(
          ({ id, status }) =>
            PENDING_STATUSES.includes(status) && id !== this.activeDownload?.regionId,
        );
      for (const { id } of pendingRegions)
        await this.changeRegion(id, { status: canDownload ? 'queued' : 'waiting_network' });
      const nextRegion = pendingRegions.at(-1);
      if (canDownload && nextRegion && !this.activeDownload) {
        const controller = new AbortController();
        this.activeDownload = {
          regionId: nextRegion.id,
          controller,
          completion: this.runDownload(nextRegion, controller.signal),
        };
      }
    });
  }

  /** Runs `operation` while the region is not downloading. */
  private async interruptRegion(regionId: string, operation: () => Promise<void>): Promise<void> {
    try {
      await this.mutex.runExclusive(async () => {
        if (this.activeDownload?.regionId === regionId) await this.abortActiveDownload();
        clearTimeout(this.retryTimers.get(regionId));
        await operation();
      });
    } finally {
      await this.schedule();
    }
  }

  private async abortActiveDownload(): Promise<void> {
    this.activeDownload?.controller.abort();
    await this.activeDownload?.completion;
  }

  private async runDownload(region: OfflineRegion, signal: AbortSignal): Promise<void> {
    let { sizeBytes } = region;
    const onProgress = (progress: StepProgress): void => {
      sizeBytes = progress.sizeBytes;
      this.store.setState(({ progressByRegionId }) => ({
        progressByRegionId: { ...progressByRegionId, [region.id]: progress },
      }));
    };
    await this.changeRegion(region.id, { status: 'downloading' });
    try {
      await downloadRegion(this.services, region, { signal, onProgress });
      await this.changeRegion(region.id, { status: 'ready', sizeBytes, completedAtMs: Date.now() });
    } catch (error) {
      const failureMessage = await describeDownloadFailure(this.services, error);
      await this.changeRegion(region.id, {
        status: signal.aborted ? 'queued' : 'failed',
        failureMessage,
        sizeBytes: Math.max(sizeBytes, region.sizeBytes),
      });
      if (!signal.aborted && isTransientFailure(error)) await this.scheduleRetry(region.id);
    }
    this.activeDownload = null;
    void this.schedule();
  }

  private async scheduleRetry(regionId: string): Promise<void> {
    this.retryTimers.set(
      regionId,
      setTimeout(() => void this.resumeRegion(regionId), RETRY_DELAY_MS),
    );
    // The timer does not outlive the app, so the next launch must find the region pending.
    await markRegionQueued(this.services.database, regionId).catch(() => undefined);
  }

  private async changeRegion(regionId: string, changes: Partial<OfflineRegion>): Promise<void> {
    const regions = this.store
      .getState()
      .regions.map((region) => (region.id === regionId ? { ...region, ...changes } : region));
    this.store.setState({ regions });
    const changedRegion = regions.find(({ id }) => id === regionId);
    // On a full disk the status must still reach the screen; the next launch checks it again.
    if (changedRegion)
      await saveRegion(this.services.database, changedRegion).catch(() => undefined);
  }
}

export const getDownloadQueue = scopeToServices((services) => new DownloadQueue(services));
