export * from './ElevationProfile';
export { interpolateElevation } from './profileGeometry';
