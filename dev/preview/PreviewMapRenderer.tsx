import type { Map as GlMap } from 'maplibre-gl';
import { type ReactNode, useEffect } from 'react';

import { TerrainView } from '@/platform/map/TerrainView';
import { WebGlMapRenderer } from '@/platform/map/WebGlMapRenderer';
import type { MapRendererProps, TerrainRendererProps } from '@/shared/services';

import { routeMapRequest } from './mapRequests';

declare global {
  interface Window {
    /** The mounted maps, oldest first, for the e2e tests. */
    previewMaps: Set<GlMap>;
    /** The props of the 3D view, which an e2e test passes on to the phone's exported page. */
    terrainProps: TerrainRendererProps;
  }
}
window.previewMaps = new Set();

function registerPreviewMap(map: GlMap): void {
  window.previewMaps.add(map);
  map.on('remove', () => window.previewMaps.delete(map));
}

/** Stands in for MapLibre Native. */
export function PreviewMapRenderer(props: MapRendererProps): ReactNode {
  return (
    <WebGlMapRenderer
      {...props}
      mapOptions={{ fadeDuration: 0, transformRequest: routeMapRequest }}
      onMapCreate={registerPreviewMap}
    />
  );
}

/** The phone's 3D view, without the web view around it. */
export function PreviewTerrainRenderer(props: TerrainRendererProps): ReactNode {
  useEffect(() => {
    window.terrainProps = props;
  });
  // Like the native bridge, this passes on a plain Error, which maplibre-gl can send to its worker.
  const readResource = (path: string): Promise<string> =>
    props.readResource(path).catch((error: unknown) => Promise.reject(new Error(String(error))));
  return <TerrainView {...props} readResource={readResource} onMapCreate={registerPreviewMap} />;
}
