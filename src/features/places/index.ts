export { CompactPlaceCard } from './components/CompactPlaceCard';
export { DifficultyMark } from './components/DifficultyMark';
export { FACT_ROW_INSET, FactRow } from './components/FactRow';
export { FilterBar } from './components/FilterBar';
export { PlaceCard, PlaceCardSkeleton } from './components/PlaceCard';
export { PlacePicture } from './components/PlacePicture';
export { SourceCaption } from './components/SourceCaption';
export { usePlace } from './hooks/usePlace';
export { usePlaceCount, usePlaceSearch } from './hooks/usePlaceSearch';
export * from './places.config';
export { countActiveFilters, toggleOption } from './services/filters.service';
export {
  downloadPlacePage,
  getPlaceQueryKey,
  loadPlace,
  loadPlaceDocument,
} from './services/place.service';
export { readPlaceDocument, writePlaceDocuments } from './services/placeDocument.repository';
export { summarizePlace } from './services/placeSummary.service';
export {
  findFactSource,
  formatArea,
  formatDistanceAway,
  formatKeyFacts,
  formatLowestPrice,
  formatRouteLength,
} from './services/placeText.service';
export { usePlaceFilters } from './store/placeFiltersStore';
export type * from './types';
