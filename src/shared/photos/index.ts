export * from './PhotoField';
export * from './PhotoStrip';
export * from './PhotoViewer';
export * from './useOwnPhotos';
export * from './usePhotoDraft';
