import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type SiteFilter, toggleOption } from '@/features/places';
import { Button, Chip, Section, Sheet } from '@/shared/components';
import { spacing } from '@/shared/design';
import { useUnits } from '@/shared/units';

import { HOOKUP_DISPLAY, HOOKUPS, VEHICLE_LENGTHS_FT } from '../../placeDetails.config';
import { formatVehicleLength } from '../../services/campsites.service';

interface VehicleFilterSheetProps {
  filter: SiteFilter;
  onChange: (changes: SiteFilter) => void;
  onClose: () => void;
}

/** Chooses the vehicle length and hookups that a site must offer. */
export function VehicleFilterSheet({
  filter,
  onChange,
  onClose,
}: VehicleFilterSheetProps): ReactNode {
  const { unitSystem } = useUnits();
  const { minVehicleFt, hookups } = filter;
  return (
    <Sheet
      title="Your vehicle"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Clear"
            emphasis="text"
            onPress={() => onChange({ minVehicleFt: undefined, hookups: undefined })}
          />
          <Button label="Done" onPress={onClose} style={styles.doneButton} />
        </>
      }
    >
      <Section title="Length">
        <View style={styles.options}>
          {VEHICLE_LENGTHS_FT.map((lengthFt) => (
            <Chip
              key={lengthFt}
              label={formatVehicleLength(lengthFt, unitSystem)}
              isLarge
              isSelected={lengthFt === minVehicleFt}
              onPress={() =>
                onChange({ minVehicleFt: lengthFt === minVehicleFt ? undefined : lengthFt })
              }
              style={styles.lengthOption}
            />
          ))}
        </View>
      </Section>
      <Section title="Hookups">
        {HOOKUPS.map((hookup) => (
          <Chip
            key={hookup}
            {...HOOKUP_DISPLAY[hookup]}
            isLarge
            isSelected={hookups?.includes(hookup)}
            onPress={() => onChange({ hookups: toggleOption(hookups, hookup) })}
          />
        ))}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  lengthOption: { flexGrow: 1, minWidth: '30%' },
  doneButton: { flex: 1 },
});
