import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { fixedColors, useColors } from '@/shared/design';

import { THUMBNAIL_SIZE } from '../services/thumbnail.service';
import type { ActivitySummary } from '../types';

const GRID_PATH = [20, 40, 60, 80]
  .map((offset) => `M${offset} 0V${THUMBNAIL_SIZE}M0 ${offset}H${THUMBNAIL_SIZE}`)
  .join('');

interface TrackThumbnailProps {
  activity: ActivitySummary;
  size: number;
}

/** The shape of a track: blue for a hike, green for a planned route. */
export function TrackThumbnail({
  activity: { thumbnail, durationS },
  size,
}: TrackThumbnailProps): ReactNode {
  const colors = useColors();
  const [, startX, startY] = thumbnail.split(' ', 3);
  const [lineColor, casingColor] =
    durationS === null
      ? [fixedColors.route, fixedColors.routeCasing]
      : [colors.secondary, colors.surface];
  const lineProps = {
    d: thumbnail,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
      <Rect width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} rx={18} fill={colors.primaryTint} />
      <Path d={GRID_PATH} stroke={colors.primary} strokeOpacity={0.12} />
      <Path {...lineProps} stroke={casingColor} strokeWidth={7.5} />
      <Path {...lineProps} stroke={lineColor} strokeWidth={4} />
      <Circle
        cx={startX}
        cy={startY}
        r={4.5}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={2.5}
      />
    </Svg>
  );
}
