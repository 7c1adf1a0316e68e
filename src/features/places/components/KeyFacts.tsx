import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { useUnits } from '@/shared/units';

import { formatKeyFacts } from '../services/placeText.service';
import type { PlaceSummary } from '../types';
import { DifficultyMark } from './DifficultyMark';

/** The line of difficulty and figures on a card. */
export function KeyFacts({ place }: { place: PlaceSummary }): ReactNode {
  const facts = formatKeyFacts(place, useUnits());
  if (!facts) return null;
  return (
    <View style={styles.row}>
      {place.difficulty && <DifficultyMark difficulty={place.difficulty} />}
      <Text variant="detail" maxFontSizeMultiplier={1.5}>
        {/* A line may break only after a separator. */}
        {facts.replace(/([^·]) /g, '$1\u00a0')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    marginTop: 2,
  },
});
