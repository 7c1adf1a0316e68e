export * from './indexSearch.service';
export * from './indexSync.service';
export { PLACE_INDEX_FILE_NAME, PLACE_INDEX_MIGRATIONS } from './schema';
