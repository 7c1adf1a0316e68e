import type { ReactNode } from 'react';

import { MapNote } from '@/features/map';
import { Touchable } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatClockTime } from '@/shared/format';

import { FEED_DISPLAY } from '../hazards.config';
import type { HazardLayers } from '../hooks/useHazardLayers';

/** The radar's time and play button, and a note for each layer that is on but has no data. */
export function HazardLayerNotes({
  layers,
  radarTime,
  isRadarPlaying,
  setIsRadarPlaying,
}: HazardLayers): ReactNode {
  const loadingLayers = layers.filter(({ state }) => state === 'loading');
  const failedLayers = layers.filter(
    ({ state }) => state === 'unavailable' || state === 'needsConnection',
  );
  return (
    <>
      {radarTime !== undefined && (
        <Touchable
          aria-label={`${isRadarPlaying ? 'Pause' : 'Play'} radar loop`}
          hitSlop={spacing.sm}
          onPress={() => setIsRadarPlaying(!isRadarPlaying)}
        >
          <MapNote
            icon={isRadarPlaying ? 'pause' : 'play'}
            color="secondary"
            label={`Radar ${formatClockTime(radarTime)}`}
          />
        </Touchable>
      )}
      {loadingLayers.map(({ name }) => (
        <MapNote
          key={name}
          icon="progress-clock"
          label={`Checking ${FEED_DISPLAY[name].title.toLowerCase()}…`}
        />
      ))}
      {failedLayers.map(({ name }) => (
        <MapNote
          key={name}
          icon="cloud-alert"
          color="caution"
          label={`Couldn’t check ${FEED_DISPLAY[name].title.toLowerCase()}`}
        />
      ))}
    </>
  );
}
