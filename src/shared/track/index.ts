export * from './elevationGain';
export * from './elevationProfile';
export * from './gpxWriter';
export * from './plannedRoute';
export * from './sectionText';
export * from './trackStats';
export * from './types';
