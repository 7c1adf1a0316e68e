import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FactSource, SourceCaption } from '@/features/places';
import { Badge, ListGroup, Section, Text, TextLink } from '@/shared/components';
import { spacing } from '@/shared/design';

import { ALERT_DISPLAY } from '../../placeDetails.config';
import type { ParkAlert } from '../../types';
import { ExpandableText } from '../ExpandableText';

interface ParkAlertsProps {
  alerts: ParkAlert[];
  /** Absent when no alert feed covers the park. */
  source: FactSource | undefined;
}

/** The notices that the park has posted, most severe first. */
export function ParkAlerts({ alerts, source }: ParkAlertsProps): ReactNode {
  return (
    <Section title="Park-wide alerts">
      <ListGroup dividerInset={0}>
        {alerts.length === 0 && (
          <Text color="textSecondary" style={styles.alert}>
            {source
              ? 'The park had posted no alerts at the last check.'
              : 'Tarnway has no alert feed for this park. Ask the park about closures before you go.'}
          </Text>
        )}
        {alerts.map(({ category, title, description, url }, index) => (
          <View key={index} style={styles.alert}>
            <View style={styles.header}>
              <Badge {...ALERT_DISPLAY[category]} />
              {url !== '' && <TextLink label="Details" url={url} />}
            </View>
            <Text variant="bodyStrong">{title}</Text>
            {description !== '' && <ExpandableText text={description} />}
          </View>
        ))}
      </ListGroup>
      <SourceCaption source={source} />
    </Section>
  );
}

const styles = StyleSheet.create({
  alert: { gap: spacing.xs, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
