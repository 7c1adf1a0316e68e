import { type ReactNode, useState } from 'react';

import { RecordListScreen } from '@/features/auth';
import { Button, IconButton } from '@/shared/components';
import { compareByCreationTime, useRecords } from '@/shared/sync';

import { MapSettingsSheet } from '../components/MapSettingsSheet';
import { UserMapCard } from '../components/UserMapCard';

/** The user's personal maps, newest first. */
export function UserMapsScreen(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const newMapProps = {
    label: 'New map',
    icon: 'plus',
    onPress: () => setIsSheetOpen(true),
  } as const;
  return (
    <>
      <RecordListScreen
        title="My maps"
        query={useRecords('userMap')}
        compareItems={(first, second) => compareByCreationTime(second, first)}
        renderCard={(userMap) => <UserMapCard userMap={userMap} />}
        headerActions={<IconButton {...newMapProps} color="primary" />}
        signedOutTitle="Sign in to make your own maps"
        emptyState={{
          title: 'No maps yet',
          message: 'Mark springs and campsites, outline areas, and add private notes and photos.',
          subject: 'forest',
          icon: 'map-marker-multiple-outline',
          children: <Button {...newMapProps} />,
        }}
      />
      {isSheetOpen && <MapSettingsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
