import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SourceCaption } from '@/features/places';
import { Icon, type IconName, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, spacing, type Tone, useColors } from '@/shared/design';
import { joinDetails } from '@/shared/format';
import { DISTANCE_UNITS, type Units, useUnits } from '@/shared/units';

import { WAYPOINT_DISPLAY } from '../../placeDetails.config';
import type { TimelineEntry, WaypointEntry } from '../../services/timeline.service';
import type { Waypoint } from '../../types';

const MIN_NOTABLE_OFFSET_M = 60;
const DISC_SIZE = 32;

interface TimelineRowProps {
  entry: TimelineEntry;
  isSelected?: boolean;
  onSelect: (waypoint: Waypoint) => void;
}

/** A waypoint, a gap or a stretch without water data, on the timeline's rail. */
export function TimelineRow({ entry, isSelected, onSelect }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const { formatDistance, formatShortDistance } = useUnits();
  if (entry.type === 'waypoint') {
    return (
      <Touchable onPress={() => onSelect(entry.waypoint)} style={isSelected && styles.selected}>
        <RailItem distanceM={entry.distanceM} {...WAYPOINT_DISPLAY[entry.waypoint.category]}>
          <WaypointDetails entry={entry} />
        </RailItem>
      </Touchable>
    );
  }
  const isGap = entry.type === 'gap';
  return (
    <RailItem
      distanceM={entry.distanceM}
      icon={isGap ? 'dots-vertical' : 'water-alert'}
      tone="caution"
    >
      <Text variant="bodyStrong" color="caution">
        {isGap ? 'Gap in the mapped line' : `No water data for ${formatDistance(entry.lengthM)}`}
      </Text>
      <Text variant="detail">
        {isGap
          ? `It resumes ${formatShortDistance(entry.lengthM)} away. Follow signs on the ground.`
          : 'Check a current water report before this stretch.'}
      </Text>
    </RailItem>
  );
}

function formatNextWater(nextWater: NonNullable<WaypointEntry['nextWater']>, units: Units): string {
  const { distanceM, isSeasonal, crossesGap } = nextWater;
  const distance = `${crossesGap ? 'over ' : ''}${units.formatShortDistance(distanceM)}`;
  return `Next water in ${distance}${isSeasonal ? ' (seasonal)' : ''}`;
}

function WaypointDetails({ entry: { waypoint, nextWater } }: { entry: WaypointEntry }): ReactNode {
  const units = useUnits();
  const { name, note, category, offsetM, isSeasonal } = waypoint;
  const details = joinDetails(
    note,
    offsetM >= MIN_NOTABLE_OFFSET_M && `${units.formatShortDistance(offsetM)} off trail`,
    category === 'water' && isSeasonal === null && 'Season not listed',
  );
  return (
    <>
      <Text variant="bodyStrong">{name}</Text>
      {details !== '' && <Text variant="detail">{details}</Text>}
      {isSeasonal && (
        <Text variant="label" color="caution">
          {category === 'water' ? 'Seasonal, may be dry' : 'Open seasonally'}
        </Text>
      )}
      {nextWater && (
        <Text variant="label" color="secondary">
          {formatNextWater(nextWater, units)}
        </Text>
      )}
      <SourceCaption source={{ ...waypoint, field: 'waypoint', method: '' }} />
    </>
  );
}

interface RailItemProps {
  distanceM: number;
  icon: IconName;
  tone: Tone;
  children: ReactNode;
}

function RailItem({ distanceM, icon, tone, children }: RailItemProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[`${tone}Tint`];
  const { symbol, meters } = DISTANCE_UNITS[useUnits().unitSystem];
  return (
    <View style={styles.item}>
      <View style={styles.distance}>
        <Text variant="label" isTabular maxFontSizeMultiplier={1.1}>
          {(distanceM / meters).toFixed(1)}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
          {symbol}
        </Text>
      </View>
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={[styles.disc, { backgroundColor }]}>
          <Icon name={icon} size={18} color={tone} />
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selected: { backgroundColor: colors.primaryTint },
  item: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.md },
  distance: { width: 54, alignItems: 'flex-end', paddingTop: spacing.md },
  rail: { alignItems: 'center', paddingTop: spacing.md, marginRight: spacing.xs },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.hairline },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  content: { flex: 1, gap: 2, paddingVertical: spacing.md },
}));
