import type { IconName } from '@/shared/components';
import { DISCARD_CHANGES_CONFIRMATION } from '@/shared/hooks';

import type { ShapeType } from './types';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_CORNER_COUNT = 200;

export const DISCARD_SHAPE_CONFIRMATION = {
  ...DISCARD_CHANGES_CONFIRMATION,
  message: 'What you drew hasn’t been saved.',
};

export const SHAPE_DISPLAY: Record<ShapeType, { title: string; noun: string; icon: IconName }> = {
  Point: { title: 'Marker', noun: 'marker', icon: 'map-marker' },
  Polygon: { title: 'Area', noun: 'area', icon: 'vector-polygon' },
};
