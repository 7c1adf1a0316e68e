import type { Bounds } from '@/shared/geo/coordinates';

export type RegionStatus =
  'queued' | 'waiting_network' | 'downloading' | 'paused' | 'ready' | 'failed';

/** What the user chooses. A region always starts at zoom 0 and includes its places. */
export interface RegionRequest {
  name: string;
  /** The place whose Download button made the region, if any. */
  placeId: string | null;
  bounds: Bounds;
  maxZoom: number;
  includesTerrain: boolean;
  estimatedBytes: number;
}

export interface OfflineRegion extends RegionRequest {
  id: string;
  status: RegionStatus;
  /** Text for the user while `status` is `failed`. */
  failureMessage: string;
  sizeBytes: number;
  createdAtMs: number;
  completedAtMs: number | null;
}

/** The progress of one part of a download. */
export interface StepProgress {
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
}

export interface StepOptions {
  signal: AbortSignal;
  onProgress: (progress: StepProgress) => void;
}
