import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useAccountAction } from '@/features/auth';
import { Button, type ButtonProps } from '@/shared/components';

import { WatchSheet } from './WatchSheet';
import { useUnexpiredWatches } from '../hooks/useWatches';
import { formatSiteFilter } from '../services/availabilityText.service';
import { useStay } from '../store/stayStore';
import type { FilteredCampgroundProps } from '../types';

/** Starts a cancellation watch, or opens Alerts if one already covers these nights and filter. */
export function NotifyButton({
  place,
  siteFilter,
  style,
}: FilteredCampgroundProps & Pick<ButtonProps, 'style'>): ReactNode {
  const navigation = useNavigation();
  const runAction = useAccountAction('Sign in to get alerts');
  const [stay] = useStay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWatched = useUnexpiredWatches().some(
    (watch) =>
      watch.campgroundId === place.id &&
      watch.dateFrom === stay.dateFrom &&
      watch.dateTo === stay.dateTo &&
      formatSiteFilter(watch.siteFilter) === formatSiteFilter(siteFilter),
  );
  return (
    <>
      {isWatched ? (
        <Button
          label="View alert"
          icon="bell-check-outline"
          emphasis="tonal"
          onPress={() => navigation.navigate('Alerts')}
          style={style}
        />
      ) : (
        <Button
          label="Notify me"
          icon="bell-ring-outline"
          onPress={() => runAction(() => setIsSheetOpen(true))}
          style={style}
        />
      )}
      {isSheetOpen && (
        <WatchSheet
          place={place}
          siteFilter={siteFilter}
          initialStay={stay}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
