import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/shared/components';

import { RecordingBadge } from './GpsBadge';
import { HeaderBar } from './HeaderBar';
import { HikeOptionsSheet } from './HikeOptionsSheet';
import { OffRouteBanner } from './OffRouteBanner';
import { useRecordingState } from '../store/recordingStore';

/** The top of the Record screen during a hike. */
export function RecordHeader(): ReactNode {
  const navigation = useNavigation();
  const title = useRecordingState(({ route }) => route?.name) ?? 'Your hike';
  const deviation = useRecordingState(({ guidance }) =>
    guidance.isOffRoute ? guidance.deviation : null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handleMinimize = (): void => navigation.navigate('Tabs', { screen: 'Map' });
  const handleOptionsPress = (): void => setIsSheetOpen(true);
  return (
    <>
      {deviation ? (
        <OffRouteBanner
          deviation={deviation}
          onMinimize={handleMinimize}
          onOptionsPress={handleOptionsPress}
        />
      ) : (
        <HeaderBar
          title={title}
          leadingButton={
            <IconButton icon="chevron-down" label="Minimize" onPress={handleMinimize} />
          }
          status={<RecordingBadge />}
          trailingButton={
            <IconButton icon="dots-vertical" label="Hike options" onPress={handleOptionsPress} />
          }
        />
      )}
      {isSheetOpen && <HikeOptionsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
