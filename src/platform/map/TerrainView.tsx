import { fromBase64 } from '@exodus/bytes/base64.js';
import { addProtocol, type Map as GlMap } from 'maplibre-gl';
import { type ReactNode, useLayoutEffect } from 'react';

import { TERRAIN_RESOURCE_ORIGIN, type TerrainRendererProps } from '@/shared/services/mapServices';

import { createProtocolResponse } from './protocolResponse';
import { WebGlMapRenderer } from './WebGlMapRenderer';

const MAX_PITCH = 75;

/** maplibre-gl with raised terrain, reading every resource through the app. */
export function TerrainView({
  readResource,
  onReady,
  onMapCreate,
  ...props
}: TerrainRendererProps & { onMapCreate?: (map: GlMap) => void }): ReactNode {
  // A layout effect runs before the child's effect creates the map.
  useLayoutEffect(() => {
    addProtocol(new URL(TERRAIN_RESOURCE_ORIGIN).protocol.replace(':', ''), async (request) =>
      createProtocolResponse(
        request,
        fromBase64(await readResource(request.url.replace(TERRAIN_RESOURCE_ORIGIN, ''))),
      ),
    );
  }, [readResource]);

  const handleMapCreate = (map: GlMap): void => {
    // A parsed tile shows that both WebGL and the worker run in this web view.
    const subscription = map.on('sourcedata', ({ tile }) => {
      if (!tile) return;
      subscription.unsubscribe();
      onReady();
    });
    onMapCreate?.(map);
  };

  return (
    <WebGlMapRenderer
      {...props}
      mapOptions={{ maxPitch: MAX_PITCH, pixelRatio: Math.min(window.devicePixelRatio, 2) }}
      onMapCreate={handleMapCreate}
    />
  );
}
