import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Sheet, Skeleton, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatByteSize, formatCount } from '@/shared/format';

import { DETAIL_DESCRIPTIONS, DetailControl } from './DetailControl';
import { SizeNotice } from './SizeNotice';
import { StartDownloadButton } from './StartDownloadButton';
import { TerrainSwitch } from './TerrainSwitch';
import { useDownloadPlan } from '../hooks/useDownloadPlan';
import type { Trip } from '../hooks/useTrip';

/** What a trip's download holds, with sizes and a total. */
export function TripDownloadSheet({
  trip,
  onClose,
}: {
  trip: Trip;
  onClose: () => void;
}): ReactNode {
  const plan = useDownloadPlan(trip.bounds, onClose);
  const { sizes, estimate } = plan;
  const renderSize = (sizeBytes: number | undefined): ReactNode =>
    sizeBytes === undefined ? (
      estimate.isPending && <Skeleton width={48} height={14} />
    ) : (
      <Text variant="label" isTabular>
        {formatByteSize(sizeBytes)}
      </Text>
    );

  return (
    <Sheet
      title="Save for no signal"
      onClose={onClose}
      footer={<StartDownloadButton plan={plan} name={trip.name} placeId={trip.placeId} />}
    >
      <DetailControl plan={plan} />
      <View style={styles.rows}>
        <ListRow
          icon="map-outline"
          title="Topo map"
          subtitle={`${trip.extentText}. ${DETAIL_DESCRIPTIONS[plan.detail]}`}
          trailing={renderSize(sizes?.mapBytes)}
        />
        <ListRow
          icon="tent"
          tone="campground"
          title="Trails, camps and park contacts"
          subtitle={
            estimate.data &&
            `${formatCount(estimate.data.placeCount, 'full page')}, with today’s hazards`
          }
          trailing={renderSize(sizes?.placeBytes)}
        />
        <TerrainSwitch plan={plan} />
      </View>
      <SizeNotice plan={plan} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
