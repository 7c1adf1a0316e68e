import type { ReactNode } from 'react';

export function TrackControls(): ReactNode {
  return null;
}
