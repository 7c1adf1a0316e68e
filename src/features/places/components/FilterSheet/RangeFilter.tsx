import type { ReactNode } from 'react';

import { type IconName, RangeSlider } from '@/shared/components';
import { formatWholeNumber } from '@/shared/units';

import { FilterGroup } from './FilterGroup';
import { formatRange, type MeasureUnit } from '../../services/filters.service';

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
      <RangeSlider
        label={title}
        range={[convertToUnit(minM ?? 0), convertToUnit(maxM ?? Infinity)]}
        max={limit}
        step={step}
        minLabel={`0 ${unit.symbol}`}
        maxLabel={`${formatWholeNumber(limit)}+ ${unit.symbol}`}
        onChange={([min, max]) =>
          onChange(
            min > 0 ? min * unit.meters : undefined,
            max < limit ? max * unit.meters : undefined,
          )
        }
      />
    </FilterGroup>
  );
}
