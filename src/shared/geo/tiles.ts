import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { type Bounds, type LonLat, projectToMercator, WORLD_WIDTH_M } from './coordinates';

function findTile(position: LonLat, zoom: number): { x: number; y: number } {
  const [x, y] = projectToMercator(position);
  const getIndex = (offsetM: number): number =>
    Math.min(Math.floor((0.5 + offsetM / WORLD_WIDTH_M) * 2 ** zoom), 2 ** zoom - 1);
  return { x: getIndex(x), y: getIndex(-y) };
}

/** Returns the URL of every tile that `style` needs to draw `bounds` up to `maxZoom`. */
export function listTileUrls(
  style: StyleSpecification,
  [west, south, east, north]: Bounds,
  maxZoom: number,
): string[] {
  const urls = new Set<string>();
  for (const source of Object.values(style.sources)) {
    if (!('tiles' in source) || !source.tiles?.[0]) continue;
    // A 256 px source is drawn from tiles one zoom deeper than the camera.
    const neededZoom = 'tileSize' in source && source.tileSize === 256 ? maxZoom + 1 : maxZoom;
    for (
      let zoom = source.minzoom ?? 0;
      zoom <= Math.min(neededZoom, source.maxzoom ?? neededZoom);
      zoom++
    ) {
      const [first, last] = [findTile([west, north], zoom), findTile([east, south], zoom)];
      for (let x = first.x; x <= last.x; x++) {
        for (let y = first.y; y <= last.y; y++)
          urls.add(source.tiles[0].replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`));
      }
    }
  }
  return [...urls];
}
