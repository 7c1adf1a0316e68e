import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { SiteFilter } from '@/features/places';
import { Chip, ChipRow } from '@/shared/components';
import { formatCount } from '@/shared/format';
import { useUnits } from '@/shared/units';

import { VehicleFilterSheet } from './VehicleFilterSheet';
import { formatVehicleLength } from '../../services/campsites.service';
import { useSiteFilter } from '../../store/siteFilterStore';

const KIND_OPTIONS = [
  ['tent', 'Tent'],
  ['rv', 'RV'],
] as const;
const FLAG_OPTIONS = [
  ['shade', 'Shade'],
  ['petsAllowed', 'Pets'],
  ['waterAvailable', 'Water'],
] as const;

interface SiteFilterChipsProps {
  placeId: string;
  style?: StyleProp<ViewStyle>;
}

/** The row of chips that filters a campground's sites. */
export function SiteFilterChips({ placeId, style }: SiteFilterChipsProps): ReactNode {
  const [filter, setFilter] = useSiteFilter(placeId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { unitSystem } = useUnits();
  const { minVehicleFt, hookups } = filter;
  const handleChange = (changes: SiteFilter): void => setFilter({ ...filter, ...changes });
  return (
    <>
      <ChipRow style={style}>
        {KIND_OPTIONS.map(([kind, label]) => (
          <Chip
            key={kind}
            label={label}
            isSelected={filter.kind === kind}
            onPress={() => handleChange({ kind: filter.kind === kind ? undefined : kind })}
          />
        ))}
        <Chip
          label={minVehicleFt ? `Fits ${formatVehicleLength(minVehicleFt, unitSystem)}` : 'Length'}
          hasMenu
          isSelected={minVehicleFt !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          label={hookups ? formatCount(hookups.length, 'hookup') : 'Hookups'}
          hasMenu
          isSelected={hookups !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
        {FLAG_OPTIONS.map(([name, label]) => (
          <Chip
            key={name}
            label={label}
            isSelected={filter[name] === true}
            onPress={() => handleChange({ [name]: filter[name] ? undefined : true })}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <VehicleFilterSheet
          filter={filter}
          onChange={handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
