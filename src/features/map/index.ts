export { LayersButton } from './components/LayersButton';
export { LocateButton } from './components/LocateButton';
export { MapCanvas, type MapCanvasHandle, type MapCanvasProps } from './components/MapCanvas';
export { MapNote } from './components/MapNote';
export { TerrainButton } from './components/TerrainButton';
export { useMapConfig } from './hooks/useMapConfig';
export { useIsBackupMap } from './hooks/useMapStyle';
export { useRequestLocation } from './hooks/useRequestLocation';
export { installBundledMap } from './services/bundledMap.service';
export { computeMetersPerPixel, unprojectPixel } from './services/camera.service';
export {
  buildRingOverlay,
  buildRouteOverlay,
  createPointFeature,
} from './services/overlays.service';
export { fetchTile, listTerrainTilePaths } from './services/terrainResource.service';
export { getMapHealthStore, startPrimaryMapRetry } from './store/mapHealthStore';
export { loadHomeCamera, saveHomeCamera, useHomeCamera } from './store/mapViewStore';
export { interpolateByZoom, MAP_FONTS, matchProperty } from './style/expressions';
export { MAX_TERRAIN_SOURCE_ZOOM } from './style/terrainStyle';
