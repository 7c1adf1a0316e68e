import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findFactSource, type Place, SourceCaption } from '@/features/places';
import { Card, Section, Text } from '@/shared/components';
import { spacing } from '@/shared/design';

const FIGURE_TITLES = {
  geometry: 'Route',
  lengthM: 'Distance',
  gainM: 'Elevation gain',
  estMinutes: 'Estimated time',
  difficulty: 'Difficulty',
};

/** The source, method and date of the route and of each figure in the summary. */
export function FigureSources({ place }: { place: Place }): ReactNode {
  return (
    <Section title="About these numbers">
      <Card style={styles.card}>
        {place.trail?.isRouteCalculated && (
          <Text>
            Tarnway calculated this route along mapped trails. It isn’t an official route, so follow
            posted signs.
          </Text>
        )}
        {Object.entries(FIGURE_TITLES).map(([field, title]) => {
          const source = findFactSource(place, field);
          return (
            source && (
              <View key={field} testID="fact">
                <Text variant="label">{title}</Text>
                <SourceCaption source={source} />
              </View>
            )
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
