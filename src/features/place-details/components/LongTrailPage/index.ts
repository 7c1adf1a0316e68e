export * from './LongTrailPage';
