import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/shared/components';
import { spacing } from '@/shared/design';

import { useSiteFilter } from '../../store/siteFilterStore';

/** Shown in place of the sites when the filter leaves none. */
export function NoMatchingSites({ placeId }: { placeId: string }): ReactNode {
  const [, setFilter] = useSiteFilter(placeId);
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">No sites match</Text>
      <Text color="textSecondary">Filters also hide sites where the detail isn’t listed.</Text>
      <Button label="Clear filters" emphasis="tonal" isCompact onPress={() => setFilter({})} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
