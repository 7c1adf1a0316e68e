import type { ReactNode } from 'react';

import { IdleGpsBadge } from '../components/GpsBadge';
import { HeaderBar } from '../components/HeaderBar';
import { MapFrame } from '../components/MapFrame';
import { RecordHeader } from '../components/RecordHeader';
import { RecordingNotice } from '../components/RecordingNotice';
import { RecordMap } from '../components/RecordMap';
import { RecordPanel } from '../components/RecordPanel';
import { StartPanel } from '../components/StartPanel';
import { useRecordingState } from '../store/recordingStore';

/** The Record tab. During a hike it fills the screen. */
export function RecordScreen(): ReactNode {
  const isIdle = useRecordingState(({ recording }) => recording === null);
  return (
    <MapFrame
      hasTabBar={isIdle}
      header={
        <>
          {isIdle ? <HeaderBar title="Record" status={<IdleGpsBadge />} /> : <RecordHeader />}
          <RecordingNotice />
        </>
      }
      panel={isIdle ? <StartPanel /> : <RecordPanel />}
      renderMap={(insets) => <RecordMap {...insets} />}
    />
  );
}
