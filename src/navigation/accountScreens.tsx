import type { ReactNode } from 'react';

import { MoreScreen } from '@/features/settings';

export const accountTabs = { More: { screen: MoreScreen, linking: 'more' } };

export const accountScreens = {};

/** Mounted once, inside the navigation container. */
export function AccountListeners(): ReactNode {
  return null;
}
