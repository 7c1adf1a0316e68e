import type { ReactNode } from 'react';

import { Card, Screen, Section, SegmentedControl } from '@/shared/components';
import { usePreference } from '@/shared/preferences/preferencesStore';
import { useUpdatePreferences } from '@/shared/preferences/useUpdatePreferences';

/** The More tab. */
export function MoreScreen(): ReactNode {
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen title="More" isTab>
      <Section title="Units">
        <Card>
          <SegmentedControl
            label="Units"
            options={[
              { value: 'imperial', label: 'Miles, feet' },
              { value: 'metric', label: 'Kilometers, meters' },
            ]}
            value={usePreference('unitSystem')}
            onChange={(unitSystem) => updatePreferences({ unitSystem })}
          />
        </Card>
      </Section>
    </Screen>
  );
}
