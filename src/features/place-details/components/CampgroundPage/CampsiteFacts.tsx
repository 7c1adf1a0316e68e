import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, type IconName, ListGroup, Text } from '@/shared/components';
import { spacing } from '@/shared/design';

import { HOOKUP_DISPLAY, HOOKUPS, SHADE_LABELS } from '../../placeDetails.config';
import { formatSiteType } from '../../services/campsites.service';
import type { Campsite, Hookup } from '../../types';

interface SiteFact {
  label: string;
  icon: IconName;
  /** Null is unknown. */
  value: string | boolean | null;
}

function findHookupStatus({ hookups, absentHookups }: Campsite, hookup: Hookup): boolean | null {
  if (hookups.includes(hookup)) return true;
  return absentHookups.includes(hookup) ? false : null;
}

function listSiteFacts(site: Campsite): SiteFact[] {
  return [
    { label: 'Site type', icon: 'tent', value: formatSiteType(site) || null },
    { label: 'Shade', icon: 'tree', value: site.shade && SHADE_LABELS[site.shade] },
    { label: 'Pets allowed', icon: 'paw', value: site.petsAllowed },
    { label: 'Water at the site', icon: 'water-pump', value: site.waterAvailable },
    ...HOOKUPS.map((hookup) => ({
      ...HOOKUP_DISPLAY[hookup],
      value: findHookupStatus(site, hookup),
    })),
    { label: 'Accessible', icon: 'wheelchair-accessibility', value: site.accessible },
  ];
}

function formatValue(value: string | boolean): string {
  if (typeof value === 'string') return value;
  return value ? 'Yes' : 'No';
}

/** Every detail of a site, including those that are not listed. */
export function CampsiteFacts({ site }: { site: Campsite }): ReactNode {
  return (
    <ListGroup dividerInset={50}>
      {listSiteFacts(site).map(({ label, icon, value }) => (
        <View key={label} accessible testID={`site-fact-${label}`} style={styles.row}>
          <Icon name={icon} color={value ? 'campground' : 'textSecondary'} />
          <View style={styles.text}>
            <Text>{label}</Text>
            {value === null ? (
              <Badge label="Not listed" />
            ) : (
              <Text variant="bodyStrong">{formatValue(value)}</Text>
            )}
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
