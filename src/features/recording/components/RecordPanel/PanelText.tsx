import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/shared/components';

/** Small text whose growth is capped, so that the panel leaves room for the map. */
export function PanelText(props: TextProps): ReactNode {
  return (
    <Text
      variant="detail"
      color="textSecondary"
      isTabular
      maxFontSizeMultiplier={1.35}
      {...props}
    />
  );
}
