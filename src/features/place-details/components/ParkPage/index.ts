export * from './ParkPage';
