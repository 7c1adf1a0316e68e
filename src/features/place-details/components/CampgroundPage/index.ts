export * from './CampgroundPage';
