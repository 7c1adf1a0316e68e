import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON } from 'geojson';

import type { LonLat } from '../geo/coordinates';

export interface MapCamera {
  center: LonLat;
  zoom: number;
  bearing: number;
  pitch: number;
}

/** Stacking positions for overlays, bottom first. Labels lie between `tracks` and `pins`. */
export const OVERLAY_SLOTS = ['areas', 'routes', 'tracks', 'pins', 'markers', 'position'] as const;
export type OverlaySlot = (typeof OVERLAY_SLOTS)[number];

export type OverlaySource =
  | { type: 'geojson'; data: GeoJSON }
  | { type: 'raster'; tiles: string[]; tileSize: number; maxzoom: number };

/** Style-spec layers that every renderer draws over the base style. */
export interface MapOverlay {
  /** Also the id of `source`. */
  id: string;
  slot: OverlaySlot;
  /** Absent when the layers read a source of the base style. */
  source?: OverlaySource;
  layers: LayerSpecification[];
  isPressable?: boolean;
}

export interface PressedFeature {
  properties: Record<string, unknown>;
  /** Null for a line or an area. */
  point: LonLat | null;
}

export interface MapPress {
  position: LonLat;
  /** The pressable overlays' features under the finger, topmost first. */
  features: PressedFeature[];
}

export interface MapRendererProps {
  mapStyle: StyleSpecification;
  overlays: MapOverlay[];
  /** The camera starts at the first target and moves whenever `sequence` changes. */
  cameraTarget: { sequence: number; camera: MapCamera; durationMs: number; easing?: 'linear' };
  gestures: 'all' | 'panAndZoom' | 'none';
  onPress: (press: MapPress) => void;
  /** Called when the camera comes to rest. */
  onCameraChange: (camera: MapCamera, isUserGesture: boolean) => void;
  onLoadError: (resource: 'style' | 'tile') => void;
}

export const MAX_MAP_ZOOM = 17;
