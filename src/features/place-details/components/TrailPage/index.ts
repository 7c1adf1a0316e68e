export * from './TrailPage';
