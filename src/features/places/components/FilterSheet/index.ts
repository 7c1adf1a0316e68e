export * from './FilterSheet';
