import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { toggleOption } from '@/features/places';
import { Chip, ChipRow, Icon } from '@/shared/components';
import { formatWholeNumber } from '@/shared/units';

import { WAYPOINT_CATEGORIES, WAYPOINT_DISPLAY } from '../../placeDetails.config';
import { countWaypoints, type TimelineEntry } from '../../services/timeline.service';
import type { WaypointCategory } from '../../types';

interface CategoryChipsProps {
  timeline: TimelineEntry[];
  /** Undefined shows every category. */
  categories: WaypointCategory[] | undefined;
  onChange: (categories: WaypointCategory[] | undefined) => void;
  style?: StyleProp<ViewStyle>;
}

/** A chip with a count for each category of waypoint in `timeline`. */
export function CategoryChips({
  timeline,
  categories,
  onChange,
  style,
}: CategoryChipsProps): ReactNode {
  return (
    <ChipRow style={style}>
      {WAYPOINT_CATEGORIES.map((category) => {
        const { label, icon, tone } = WAYPOINT_DISPLAY[category];
        return (
          <Chip
            key={category}
            label={`${label} (${formatWholeNumber(countWaypoints(timeline, category))})`}
            leading={<Icon name={icon} size={18} color={tone} />}
            isSelected={categories?.includes(category)}
            onPress={() => onChange(toggleOption(categories, category))}
          />
        );
      })}
    </ChipRow>
  );
}
