export { ForecastSection } from './components/ForecastSection';
export { HazardBadge, PlaceHazardBadge } from './components/HazardBadge';
export { HazardMap } from './components/HazardMap';
export { PlaceHazardNotice } from './components/PlaceHazardNotice';
export type { HazardKind } from './types';
