import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Place } from '@/features/places';
import { Button, type ButtonProps, type IconName } from '@/shared/components';

import { useRegionProgress } from '../hooks/useRegions';
import { type TripSection, useTrip } from '../hooks/useTrip';
import { isRegionUsable } from '../services/downloadRules.service';
import type { RegionStatus } from '../types';
import { RegionSheet } from './RegionSheet';
import { TripDownloadSheet } from './TripDownloadSheet';

const STATUS_DISPLAY: Record<RegionStatus | 'absent', { label: string; icon: IconName }> = {
  absent: { label: 'Download', icon: 'tray-arrow-down' },
  queued: { label: 'Queued', icon: 'clock-outline' },
  waiting_network: { label: 'Waiting', icon: 'cloud-clock-outline' },
  downloading: { label: 'Saving', icon: 'progress-download' },
  paused: { label: 'Paused', icon: 'pause' },
  ready: { label: 'Downloaded', icon: 'check-circle' },
  failed: { label: 'Failed', icon: 'alert-circle-outline' },
};

interface TripDownloadButtonProps extends Pick<ButtonProps, 'isCompact' | 'emphasis'> {
  place: Place;
  section?: TripSection;
  style?: StyleProp<ViewStyle>;
}

/** Offers the download of a place's surroundings, then shows its status. */
export function TripDownloadButton({
  place,
  section,
  emphasis = 'tonal',
  ...buttonProps
}: TripDownloadButtonProps): ReactNode {
  const trip = useTrip(place, section);
  const { region } = trip;
  const { fraction } = useRegionProgress(region);
  const [openSheet, setOpenSheet] = useState<'offer' | 'status' | null>(null);
  const status = region && isRegionUsable(region) ? 'ready' : (region?.status ?? 'absent');
  const { label, icon } = STATUS_DISPLAY[status];
  const handleClose = (): void => setOpenSheet(null);
  return (
    <>
      <Button
        {...buttonProps}
        emphasis={emphasis}
        icon={icon}
        label={status === 'downloading' ? `${label} ${Math.floor(fraction * 100)}%` : label}
        onPress={() => setOpenSheet(region ? 'status' : 'offer')}
      />
      {openSheet === 'offer' && <TripDownloadSheet trip={trip} onClose={handleClose} />}
      {openSheet === 'status' && region && <RegionSheet region={region} onClose={handleClose} />}
    </>
  );
}
