export * from './PlacePage';
