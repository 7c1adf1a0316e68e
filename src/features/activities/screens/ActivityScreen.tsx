import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  ElevationProfile,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  Text,
  Touchable,
  useToast,
} from '@/shared/components';
import { spacing } from '@/shared/design';
import { joinDetails } from '@/shared/format';
import { useServices } from '@/shared/services';
import { convertTrackToRoute } from '@/shared/track';

import { ActivityLoader } from '../components/ActivityLoader';
import { ActivityStats } from '../components/ActivityStats';
import { TrackMap } from '../components/TrackMap';
import { useDeleteActivity } from '../hooks/useDeleteActivity';
import {
  EXPORT_FAILURE_MESSAGE,
  formatActivityDate,
  formatActivitySource,
} from '../services/activityText.service';
import { exportActivity } from '../services/export.service';
import type { Activity } from '../types';

/** One activity: map, figures, profile, notes and actions. */
export function ActivityScreen({ route }: StaticScreenProps<{ activityId: string }>): ReactNode {
  return (
    <ActivityLoader activityId={route.params.activityId}>
      {(activity) => <ActivityPage activity={activity} />}
    </ActivityLoader>
  );
}

function ActivityPage({ activity }: { activity: Activity }): ReactNode {
  const navigation = useNavigation();
  const [markerDistanceM, setMarkerDistanceM] = useState<number | null>(null);
  const { lines, profile, lengthM } = useMemo(
    () => convertTrackToRoute(activity.name, activity.segments),
    [activity],
  );
  const params = { activityId: activity.id };

  return (
    <Screen
      title="Activity"
      headerActions={
        <IconButton
          icon="pencil-outline"
          label="Edit name and notes"
          onPress={() => navigation.navigate('EditActivity', params)}
        />
      }
      footer={
        <>
          <Button
            label="Send route"
            icon="watch-export"
            emphasis="outlined"
            onPress={() => navigation.navigate('SendRoute', params)}
            style={styles.action}
          />
          <Button
            label="Follow"
            icon="navigation-variant"
            onPress={() => navigation.navigate('Follow', params)}
            style={styles.action}
          />
        </>
      }
    >
      <View style={styles.title}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={1.4}>
          {activity.name}
        </Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails(formatActivityDate(activity), formatActivitySource(activity))}
        </Text>
      </View>
      {activity.isPartial && (
        <Notice
          icon="file-alert-outline"
          tone="caution"
          title="Partial track"
          message="The file was damaged or cut off. This is the part that could be read."
        />
      )}
      <Card hasPadding={false}>
        <View style={styles.map}>
          <TrackMap lines={lines} markerDistanceM={markerDistanceM} />
          <Touchable
            onPress={() => navigation.navigate('ActivityMap', params)}
            style={[StyleSheet.absoluteFill, styles.mapButton]}
          >
            <Badge label="Open map" icon="arrow-expand" tone="primary" />
          </Touchable>
        </View>
        <ActivityStats stats={activity} />
      </Card>
      {profile.length > 0 && (
        <Card>
          <Section title="Elevation">
            <ElevationProfile
              elevationsM={profile}
              lengthM={lengthM}
              markerDistanceM={markerDistanceM}
              onMarkerChange={setMarkerDistanceM}
            />
          </Section>
        </Card>
      )}
      {activity.notes !== '' && (
        <Card>
          <Section title="Notes">
            <Text selectable>{activity.notes}</Text>
          </Section>
        </Card>
      )}
      <ActivityActions activity={activity} />
    </Screen>
  );
}

function ActivityActions({ activity }: { activity: Activity }): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const handleDelete = useDeleteActivity(activity);
  const handleExport = (): void =>
    void exportActivity(services, activity).catch(() =>
      showToast({ message: EXPORT_FAILURE_MESSAGE }),
    );
  const { trailId } = activity;
  return (
    <ListGroup>
      {trailId !== null && (
        <ListRow
          title="View the trail"
          icon="hiking"
          onPress={() => navigation.navigate('Place', { placeId: trailId })}
        />
      )}
      <ListRow
        title="Export as GPX"
        icon="export-variant"
        tone="secondary"
        actionIcon={null}
        onPress={handleExport}
      />
      <ListRow
        title="Delete activity"
        icon="trash-can-outline"
        tone="danger"
        actionIcon={null}
        onPress={handleDelete}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2 },
  map: { height: 240 },
  mapButton: { alignItems: 'flex-end', padding: spacing.sm },
  action: { flexGrow: 1 },
});
