export { LayersButton } from './components/LayersButton';
export { LocateButton } from './components/LocateButton';
export { MapCanvas, type MapCanvasHandle, type MapCanvasProps } from './components/MapCanvas';
export { useMapConfig } from './hooks/useMapConfig';
export { useRequestLocation } from './hooks/useRequestLocation';
export { computeMetersPerPixel, unprojectPixel } from './services/camera.service';
export {
  buildDotOverlay,
  buildRouteOverlay,
  createPointFeature,
} from './services/overlays.service';
export { loadHomeCamera, saveHomeCamera, useHomeCamera } from './store/mapViewStore';
export { interpolateByZoom, MAP_FONTS, matchProperty } from './style/expressions';
