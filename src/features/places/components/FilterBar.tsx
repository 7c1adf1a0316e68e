import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Icon, Text, Touchable } from '@/shared/components';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/shared/design';
import { DISTANCE_UNITS, HEIGHT_UNITS, useUnits } from '@/shared/units';

import { CAMPGROUND_TYPE_LABELS, CAMPGROUND_TYPES, DIFFICULTY_LABELS } from '../places.config';
import { countActiveFilters, formatRange, toggleOption } from '../services/filters.service';
import { usePlaceFilters } from '../store/placeFiltersStore';
import type { FilterableKind } from '../types';
import { FilterSheet } from './FilterSheet';

interface FilterBarProps {
  kind: FilterableKind;
  queryText?: string;
}

/** The chip row led by the Filters pill, and the sheet that it opens. */
export function FilterBar({ kind, queryText }: FilterBarProps): ReactNode {
  const styles = useStyles();
  const [filters] = usePlaceFilters(kind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = countActiveFilters(filters);
  const handleOpenSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      <ChipRow>
        <Touchable
          aria-label={activeCount > 0 ? `Filters, ${activeCount} active` : 'Filters'}
          onPress={handleOpenSheet}
          style={styles.touchTarget}
        >
          <View style={styles.pill}>
            <Icon name="tune-variant" size={18} color="onPrimary" />
            <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.6}>
              Filters
            </Text>
            {activeCount > 0 && (
              <Text
                variant="captionStrong"
                color="primary"
                maxFontSizeMultiplier={1.4}
                style={styles.count}
              >
                {activeCount}
              </Text>
            )}
          </View>
        </Touchable>
        {kind === 'trail' ? <TrailChips onOpenSheet={handleOpenSheet} /> : <CampgroundChips />}
      </ChipRow>
      {isSheetOpen && (
        <FilterSheet kind={kind} queryText={queryText} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function TrailChips({ onOpenSheet }: { onOpenSheet: () => void }): ReactNode {
  const [filters, setFilters] = usePlaceFilters('trail');
  const { unitSystem } = useUnits();
  const valueLabels = {
    Length: formatRange(filters.minLengthM, filters.maxLengthM, DISTANCE_UNITS[unitSystem]),
    Gain: formatRange(filters.minGainM, filters.maxGainM, HEIGHT_UNITS[unitSystem]),
    Difficulty: filters.difficulty?.map((difficulty) => DIFFICULTY_LABELS[difficulty]).join(', '),
  };
  return (
    <>
      {Object.entries(valueLabels).map(([title, valueLabel]) => (
        <Chip
          key={title}
          hasMenu
          label={valueLabel ?? title}
          isSelected={Boolean(valueLabel)}
          onPress={onOpenSheet}
        />
      ))}
      <Chip
        label="Dogs allowed"
        isSelected={filters.dogsAllowed === true}
        onPress={() =>
          setFilters({ ...filters, dogsAllowed: filters.dogsAllowed ? undefined : true })
        }
      />
      <Chip
        label="Accessible"
        isSelected={filters.accessible === true}
        onPress={() =>
          setFilters({ ...filters, accessible: filters.accessible ? undefined : true })
        }
      />
    </>
  );
}

function CampgroundChips(): ReactNode {
  const [filters, setFilters] = usePlaceFilters('campground');
  const isFree = filters.maxPriceUsd === 0;
  return (
    <>
      <Chip
        label="Free"
        isSelected={isFree}
        onPress={() => setFilters({ ...filters, maxPriceUsd: isFree ? undefined : 0 })}
      />
      {CAMPGROUND_TYPES.map((type) => (
        <Chip
          key={type}
          label={CAMPGROUND_TYPE_LABELS[type]}
          isSelected={filters.campgroundType?.includes(type)}
          onPress={() =>
            setFilters({ ...filters, campgroundType: toggleOption(filters.campgroundType, type) })
          }
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  count: {
    minWidth: 20,
    paddingVertical: 2,
    marginRight: -spacing.xs,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.onPrimary,
  },
}));
