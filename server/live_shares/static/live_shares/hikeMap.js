import { Map as GlMap, NavigationControl, setWorkerUrl } from '/map/maplibre/maplibre-gl.mjs';

const FIT_OPTIONS = { padding: 52, maxZoom: 14 };
const ROLE = ['get', 'role'];
const ROUTE_LAYER = {
  type: 'line',
  filter: ['==', ROLE, 'route'],
  layout: { 'line-cap': 'round', 'line-join': 'round' },
};
const LAYERS = [
  { ...ROUTE_LAYER, id: 'hike-casing', paint: { 'line-color': '#0F3D1E', 'line-width': 8 } },
  { ...ROUTE_LAYER, id: 'hike-route', paint: { 'line-color': '#5BE06A', 'line-width': 5 } },
  {
    id: 'hike-points',
    type: 'circle',
    filter: ['!=', ROLE, 'route'],
    paint: {
      'circle-radius': ['match', ROLE, 'latest', 8, 'track', 2.5, 5],
      'circle-color': ['match', ROLE, 'start', '#FFFFFF', '#1565C0'],
      'circle-stroke-color': ['match', ROLE, 'start', '#0F3D1E', '#FFFFFF'],
      'circle-stroke-width': ['match', ROLE, 'track', 1, 2.5],
    },
  },
  {
    id: 'hike-label',
    type: 'symbol',
    filter: ['==', ROLE, 'latest'],
    layout: {
      'text-field': 'Last position',
      'text-font': ['sans-bold'],
      'text-size': 15,
      'text-anchor': 'top',
      'text-offset': [0, 0.8],
    },
    paint: { 'text-color': '#1565C0', 'text-halo-color': '#FFFFFF', 'text-halo-width': 2 },
  },
];

let mapPromise;

async function createMap(hike) {
  setWorkerUrl('/map/maplibre/maplibre-gl-worker.mjs');
  const colorScheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const map = new GlMap({
    container: 'map',
    style: `/map/styles/${colorScheme}.json`,
    bounds: hike.bbox,
    fitBoundsOptions: FIT_OPTIONS,
    attributionControl: false,
    cooperativeGestures: true,
  });
  map.addControl(new NavigationControl({ showCompass: false }));
  await map.once('style.load');
  map.addSource('hike', { type: 'geojson', data: hike });
  for (const layer of LAYERS) map.addLayer({ ...layer, source: 'hike' });
  await map.once('idle');
  document.querySelector('figure').classList.add('has-map');
  return map;
}

/** Draws `hike`, a FeatureCollection with a bbox, and refits the view when the bbox changes. */
export async function drawHike(hike) {
  const map = await (mapPromise ??= createMap(hike));
  const source = map.getSource('hike');
  const { bbox } = await source.getData();
  source.setData(hike);
  if (String(bbox) !== String(hike.bbox)) map.fitBounds(hike.bbox, FIT_OPTIONS);
}
