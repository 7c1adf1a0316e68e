import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type Place, toggleOption } from '@/features/places';
import { Chip, ChipRow, Icon } from '@/shared/components';

import { WAYPOINT_CATEGORIES, WAYPOINT_DISPLAY } from '../../placeDetails.config';
import type { WaypointCategory } from '../../types';

interface CategoryChipsProps {
  place: Place;
  /** Undefined shows every category. */
  categories: WaypointCategory[] | undefined;
  onChange: (categories: WaypointCategory[] | undefined) => void;
  style?: StyleProp<ViewStyle>;
}

/** A chip with a count for each category of waypoint. */
export function CategoryChips({
  place,
  categories,
  onChange,
  style,
}: CategoryChipsProps): ReactNode {
  const waypoints = place.longTrail?.waypoints ?? [];
  return (
    <ChipRow style={style}>
      {WAYPOINT_CATEGORIES.map((category) => {
        const { label, icon, tone } = WAYPOINT_DISPLAY[category];
        const count = waypoints.filter((waypoint) => waypoint.category === category).length;
        return (
          <Chip
            key={category}
            label={`${label} (${count})`}
            leading={<Icon name={icon} size={18} color={tone} />}
            isSelected={categories?.includes(category)}
            onPress={() => onChange(toggleOption(categories, category))}
          />
        );
      })}
    </ChipRow>
  );
}
