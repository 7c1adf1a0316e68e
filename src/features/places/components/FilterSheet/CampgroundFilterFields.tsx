import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Chip, Text } from '@/shared/components';

import { FilterGroup, HALF_WIDTH_CHIP_STYLE } from './FilterGroup';
import { CAMPGROUND_TYPE_LABELS, CAMPGROUND_TYPES } from '../../places.config';
import { toggleOption } from '../../services/filters.service';
import type { CampgroundFilters } from '../../types';

interface CampgroundFilterFieldsProps {
  filters: CampgroundFilters;
  onChange: (changes: CampgroundFilters) => void;
}

/** The filter sheet's groups for campgrounds. */
export function CampgroundFilterFields({
  filters,
  onChange,
}: CampgroundFilterFieldsProps): ReactNode {
  const isFree = filters.maxPriceUsd === 0;
  return (
    <>
      <FilterGroup icon="tent" title="Type">
        {CAMPGROUND_TYPES.map((type) => (
          <Chip
            key={type}
            isLarge
            label={CAMPGROUND_TYPE_LABELS[type]}
            isSelected={filters.campgroundType?.includes(type)}
            onPress={() => onChange({ campgroundType: toggleOption(filters.campgroundType, type) })}
            style={HALF_WIDTH_CHIP_STYLE}
          />
        ))}
      </FilterGroup>
      <Divider />
      <FilterGroup icon="cash" title="Price">
        <Chip
          isLarge
          label="Free"
          isSelected={isFree}
          onPress={() => onChange({ maxPriceUsd: isFree ? undefined : 0 })}
          style={HALF_WIDTH_CHIP_STYLE}
        />
        <Text variant="detail" color="textSecondary">
          This also hides campgrounds with no listed price.
        </Text>
      </FilterGroup>
    </>
  );
}
