import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { fixedColors } from '../design';
import { LOGO_SHAPES } from '../design/logo';

/** The app icon. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width="100" height="100" rx="24" fill={fixedColors.brand} />
      {LOGO_SHAPES.map(({ path, fill }) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
