import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';

import { type MapRendererProps, useServices } from '@/shared/services';

import { readTerrainResource } from '../services/terrainResource.service';

const TERRAIN_START_TIMEOUT_MS = 20_000;

/** The 3D renderer, which reports a failure if it errors or does not start in time. */
export function TerrainMap({
  onFailure,
  onLoadError,
  ...props
}: MapRendererProps & { onFailure: () => void }): ReactNode {
  const services = useServices();
  const [isReady, setIsReady] = useState(false);
  const readResource = useCallback(
    (path: string) => readTerrainResource(services, path),
    [services],
  );

  const handleTimeout = useEffectEvent(onFailure);
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => handleTimeout(), TERRAIN_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return (
    <services.TerrainRenderer
      {...props}
      readResource={readResource}
      onReady={() => setIsReady(true)}
      onLoadError={(resource) => (resource === 'style' ? onFailure() : onLoadError(resource))}
    />
  );
}
