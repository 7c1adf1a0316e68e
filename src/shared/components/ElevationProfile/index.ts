export * from './ElevationProfile';
