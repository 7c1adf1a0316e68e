import type { ComponentType } from 'react';

import type { MapRendererProps } from './mapRenderer';
import type { Bounds } from '../geo/coordinates';

/** In the 3D view's style, URLs under this origin are resolved by `readResource`. */
export const TERRAIN_RESOURCE_ORIGIN = 'tarnway-resource://app';

export interface TerrainRendererProps extends MapRendererProps {
  /** Resolves to the base64 content at a server path such as `/map/tiles/terrain/9/85/197`. */
  readResource: (path: string) => Promise<string>;
  /** Called once the view has proved that it can draw. */
  onReady: () => void;
}

export interface OfflinePackOptions {
  regionId: string;
  styleUrl: string;
  bounds: Bounds;
  maxZoom: number;
}

export interface OfflinePackStatus {
  isComplete: boolean;
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
}

/** The map renderer's own tile storage. Each region has at most one pack. */
export interface OfflinePacks {
  /** Creates the region's pack, or resumes it. */
  startPack(options: OfflinePackOptions): Promise<void>;
  pausePack(regionId: string): Promise<void>;
  /** Keeps the resources that another pack needs. */
  deletePack(regionId: string): Promise<void>;
  /** Resolves to null if the region has no pack. */
  getPackStatus(regionId: string): Promise<OfflinePackStatus | null>;
  /** Stops or allows the renderer's network requests, where the platform can. */
  setNetworkEnabled(isEnabled: boolean): void;
}

export interface MapServices {
  MapRenderer: ComponentType<MapRendererProps>;
  TerrainRenderer: ComponentType<TerrainRendererProps>;
  offlinePacks: OfflinePacks;
}
