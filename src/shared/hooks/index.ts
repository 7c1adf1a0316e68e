export * from './useAndroidBackButton';
export * from './useCurrentTime';
export * from './useDebouncedValue';
export * from './useLayoutSize';
export * from './useLeaveConfirmation';
export * from './useOpenUrl';
