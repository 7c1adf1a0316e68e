import type { Map as GlMap } from 'maplibre-gl';
import type { ReactNode } from 'react';

import { WebGlMapRenderer } from '@/platform/map/WebGlMapRenderer';
import type { MapRendererProps } from '@/shared/services';

declare global {
  interface Window {
    /** The mounted maps, oldest first, for the e2e tests. */
    previewMaps: Set<GlMap>;
  }
}
window.previewMaps = new Set();

export function registerPreviewMap(map: GlMap): void {
  window.previewMaps.add(map);
  map.on('remove', () => window.previewMaps.delete(map));
}

/** Stands in for MapLibre Native. */
export function PreviewMapRenderer(props: MapRendererProps): ReactNode {
  return (
    <WebGlMapRenderer
      {...props}
      mapOptions={{ fadeDuration: 0 }}
      onMapCreate={registerPreviewMap}
    />
  );
}
