import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Chip, Text } from '@/shared/components';
import { DISTANCE_UNITS, HEIGHT_UNITS, useUnits } from '@/shared/units';

import { DIFFICULTIES, DIFFICULTY_LABELS } from '../../places.config';
import { toggleOption } from '../../services/filters.service';
import type { TrailFilters } from '../../types';
import { DifficultyShape } from '../DifficultyMark';
import { FilterGroup, HALF_WIDTH_CHIP_STYLE } from './FilterGroup';
import { RangeFilter } from './RangeFilter';

const LENGTH_SCALES = { imperial: { limit: 25, step: 1 }, metric: { limit: 40, step: 1 } };
const GAIN_SCALES = { imperial: { limit: 6000, step: 250 }, metric: { limit: 2000, step: 100 } };

interface TrailFilterFieldsProps {
  filters: TrailFilters;
  onChange: (changes: TrailFilters) => void;
}

/** The filter sheet's groups for trails. */
export function TrailFilterFields({ filters, onChange }: TrailFilterFieldsProps): ReactNode {
  const { unitSystem } = useUnits();
  return (
    <>
      <RangeFilter
        icon="ruler"
        title="Length"
        unit={DISTANCE_UNITS[unitSystem]}
        scale={LENGTH_SCALES[unitSystem]}
        minM={filters.minLengthM}
        maxM={filters.maxLengthM}
        onChange={(minLengthM, maxLengthM) => onChange({ minLengthM, maxLengthM })}
      />
      <Divider />
      <RangeFilter
        icon="trending-up"
        title="Elevation gain"
        unit={HEIGHT_UNITS[unitSystem]}
        scale={GAIN_SCALES[unitSystem]}
        minM={filters.minGainM}
        maxM={filters.maxGainM}
        onChange={(minGainM, maxGainM) => onChange({ minGainM, maxGainM })}
      />
      <Divider />
      <FilterGroup icon="terrain" title="Difficulty">
        {DIFFICULTIES.map((difficulty) => (
          <Chip
            key={difficulty}
            isLarge
            label={DIFFICULTY_LABELS[difficulty]}
            leading={<DifficultyShape difficulty={difficulty} />}
            isSelected={filters.difficulty?.includes(difficulty)}
            onPress={() => onChange({ difficulty: toggleOption(filters.difficulty, difficulty) })}
            style={HALF_WIDTH_CHIP_STYLE}
          />
        ))}
      </FilterGroup>
      <Divider />
      <FilterGroup icon="sign-direction" title="Access">
        <Chip
          isLarge
          label="Dogs allowed"
          icon="dog-side"
          isSelected={filters.dogsAllowed === true}
          onPress={() => onChange({ dogsAllowed: filters.dogsAllowed ? undefined : true })}
          style={HALF_WIDTH_CHIP_STYLE}
        />
        <Chip
          isLarge
          label="Accessible"
          icon="wheelchair-accessibility"
          isSelected={filters.accessible === true}
          onPress={() => onChange({ accessible: filters.accessible ? undefined : true })}
          style={HALF_WIDTH_CHIP_STYLE}
        />
        <Text variant="detail" color="textSecondary">
          These also hide trails marked “Not listed”.
        </Text>
      </FilterGroup>
    </>
  );
}
