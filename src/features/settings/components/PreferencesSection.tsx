import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { buildProfileMutation, useAccountAction } from '@/features/auth';
import { Card, ListGroup, Section, SegmentedControl, SwitchRow, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { usePreference } from '@/shared/preferences/preferencesStore';
import { useUpdatePreferences } from '@/shared/preferences/useUpdatePreferences';
import { useServices } from '@/shared/services';
import { getSession, saveMutations } from '@/shared/sync';
import type { UnitSystem } from '@/shared/units';

/** Units, appearance and the limited-connection switch. */
export function PreferencesSection(): ReactNode {
  const services = useServices();
  const runAction = useAccountAction();
  const updatePreferences = useUpdatePreferences();
  const handleUnitsChange = (unitSystem: UnitSystem): void => {
    updatePreferences({ unitSystem });
    if (getSession(services))
      runAction(() => saveMutations(services, buildProfileMutation({ units: unitSystem })));
  };
  return (
    <Section title="Preferences">
      <Card style={styles.card}>
        <Text variant="bodyStrong">Units</Text>
        <SegmentedControl
          label="Units"
          options={[
            { value: 'imperial', label: 'Miles, feet' },
            { value: 'metric', label: 'Km, meters' },
          ]}
          value={usePreference('unitSystem')}
          onChange={handleUnitsChange}
        />
        <Text variant="bodyStrong" style={styles.laterLabel}>
          Appearance
        </Text>
        <SegmentedControl
          label="Appearance"
          options={[
            { value: 'system', label: 'System' },
            { value: 'light', label: 'Light' },
            { value: 'dark', label: 'Dark' },
          ]}
          value={usePreference('appearance')}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
      </Card>
      <ListGroup>
        <SwitchRow
          icon="satellite-variant"
          tone="secondary"
          title="Satellite or limited connection"
          subtitle="Holds downloads, photos and overlays. Check-ins still go out."
          isOn={usePreference('isConnectionLimited')}
          onChange={(isConnectionLimited) => updatePreferences({ isConnectionLimited })}
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  laterLabel: { marginTop: spacing.xs },
});
