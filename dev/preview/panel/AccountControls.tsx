import type { ReactNode } from 'react';

export function AccountControls(): ReactNode {
  return null;
}
