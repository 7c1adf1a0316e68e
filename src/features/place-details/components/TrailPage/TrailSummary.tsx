import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { DifficultyMark, ROUTE_TYPE_DISPLAY, type Trail } from '@/features/places';
import { Icon, type IconName, StatRow, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatWalkingTime } from '@/shared/format';
import { useUnits } from '@/shared/units';

/** Distance, gain and time over difficulty and route type. */
export function TrailSummary({ trail }: { trail: Trail }): ReactNode {
  const { formatDistance, formatHeight } = useUnits();
  const { lengthM, gainM, estMinutes, difficulty, routeType, isRouteCalculated } = trail;
  return (
    <>
      <View style={styles.stats}>
        <StatRow
          stats={[
            { label: 'Distance', value: formatDistance(lengthM) },
            { label: 'Elevation gain', value: gainM === null ? null : formatHeight(gainM) },
            {
              label: 'Estimated time',
              value: estMinutes === null ? null : formatWalkingTime(estMinutes),
            },
          ]}
        />
      </View>
      <Divider />
      <View style={styles.traits}>
        {difficulty && <DifficultyMark difficulty={difficulty} />}
        <Trait {...ROUTE_TYPE_DISPLAY[routeType]} />
        {isRouteCalculated && <Trait icon="vector-polyline" label="Calculated route" />}
      </View>
    </>
  );
}

function Trait({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View style={styles.trait}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="detail" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  traits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  trait: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
