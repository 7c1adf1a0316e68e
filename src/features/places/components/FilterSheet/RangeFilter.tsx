import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, RangeSlider, Text } from '@/shared/components';
import { formatCount } from '@/shared/format';
import { formatWholeNumber, type MeasureUnit } from '@/shared/units';

import { FilterGroup } from './FilterGroup';
import { formatRange } from '../../services/filters.service';

interface RangeFilterProps {
  icon: IconName;
  title: string;
  unit: MeasureUnit;
  /** In `unit`. A thumb at `limit` means no maximum. */
  scale: { limit: number; step: number };
  minM: number | undefined;
  maxM: number | undefined;
  onChange: (minM: number | undefined, maxM: number | undefined) => void;
}

/** A filter on a range of meters, edited in the user's units. */
export function RangeFilter({
  icon,
  title,
  unit,
  scale: { limit, step },
  minM,
  maxM,
  onChange,
}: RangeFilterProps): ReactNode {
  const convertToUnit = (valueM: number): number =>
    Math.min(Math.round(valueM / unit.meters / step) * step, limit);
  return (
    <FilterGroup icon={icon} title={title} valueLabel={formatRange(minM, maxM, unit) ?? 'Any'}>
      <View style={styles.slider}>
        <RangeSlider
          quantityName={title.toLowerCase()}
          range={[convertToUnit(minM ?? 0), convertToUnit(maxM ?? Infinity)]}
          limit={limit}
          step={step}
          describeValue={(value) =>
            value < limit ? formatCount(value, unit.name, unit.pluralName) : 'No limit'
          }
          onChange={([min, max]) =>
            onChange(
              min > 0 ? min * unit.meters : undefined,
              max < limit ? max * unit.meters : undefined,
            )
          }
        />
        <View aria-hidden style={styles.scale}>
          <Text variant="caption" color="textSecondary">
            0 {unit.symbol}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatWholeNumber(limit)}+ {unit.symbol}
          </Text>
        </View>
      </View>
    </FilterGroup>
  );
}

const styles = StyleSheet.create({
  slider: { width: '100%' },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});
