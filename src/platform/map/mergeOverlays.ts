import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapOverlay } from '@/shared/services';

/** Returns `style` with each overlay's source added and its layers inserted before its slot. */
export function mergeOverlays(
  style: StyleSpecification,
  overlays: MapOverlay[],
): StyleSpecification {
  const overlaySources = overlays.flatMap(({ id, source }) =>
    source ? [[id, source] as const] : [],
  );
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(overlaySources) },
    layers: style.layers.flatMap((layer) => [
      ...overlays.filter(({ slot }) => slot === layer.id).flatMap(({ layers }) => layers),
      layer,
    ]),
  };
}
