import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useColorScheme } from '@/shared/design';
import { containsPosition } from '@/shared/geo/coordinates';
import { expandBounds } from '@/shared/geo/measurement';
import { useCanTransferLargeData } from '@/shared/network/connectionStore';
import { usePreference } from '@/shared/preferences/preferencesStore';
import { type MapCamera, useServices } from '@/shared/services';

import { computeMetersPerPixel } from '../services/camera.service';
import { getMapHealthStore } from '../store/mapHealthStore';
import { buildBackupStyle } from '../style/backupStyle';
import { buildTerrainStyle } from '../style/terrainStyle';
import { buildTopoStyle } from '../style/topoStyle';

// Half the height of a large phone: a region this far from the center can be on screen.
const MAX_VIEW_RADIUS_PX = 480;

/** Whether the primary map is failing and no downloaded region is in view of `camera`. */
export function useIsBackupMap(camera: MapCamera | null): boolean {
  const { isPrimaryFailing, downloadedBounds, bundledAssetUrl } = useStore(
    getMapHealthStore(useServices()),
  );
  if (!camera || !isPrimaryFailing || bundledAssetUrl === null) return false;
  const viewRadiusM = computeMetersPerPixel(camera) * MAX_VIEW_RADIUS_PX;
  return !downloadedBounds.some((bounds) =>
    containsPosition(expandBounds(bounds, viewRadiusM), camera.center),
  );
}

export function useMapStyle(variant: 'topo' | 'terrain' | 'backup'): StyleSpecification {
  const services = useServices();
  const colorScheme = useColorScheme();
  const hasContours = usePreference('hasContours');
  const hasHillshade = usePreference('hasHillshade');
  const { downloadedBounds, bundledAssetUrl } = useStore(getMapHealthStore(services));
  // Every offline pack holds the server's copy of the bundled files.
  const hasServerAssets = useCanTransferLargeData() || downloadedBounds.length > 0;
  const assetUrl =
    variant === 'backup' || !hasServerAssets ? (bundledAssetUrl ?? undefined) : undefined;

  return useMemo(() => {
    const options = { colorScheme, hasContours, hasHillshade };
    if (variant === 'terrain') return buildTerrainStyle(options);
    if (variant === 'backup' && assetUrl) return buildBackupStyle(assetUrl, colorScheme);
    return buildTopoStyle({ ...options, serverUrl: services.serverUrl, assetUrl });
  }, [variant, services, assetUrl, colorScheme, hasContours, hasHillshade]);
}
