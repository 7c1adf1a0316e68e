import type { ReactNode } from 'react';

export const trackTabs = {};

export const trackScreens = {};

/** Mounted once, inside the navigation container. */
export function TrackListeners(): ReactNode {
  return null;
}
