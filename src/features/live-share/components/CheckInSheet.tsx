import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountAction } from '@/features/auth';
import { useRequestLocation } from '@/features/map';
import { Chip, FormSheet, Notice, TextField } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatAge, joinDetails } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';
import { useUserLocation } from '@/shared/location/userLocationStore';
import { useServices } from '@/shared/services';
import { useUnits } from '@/shared/units';

import { MAX_MESSAGE_LENGTH, QUICK_MESSAGES } from '../liveShare.config';
import { buildCheckIn, sendCheckIn } from '../services/checkIn.service';

/** Sends the user's position and a short message to their followers. */
export function CheckInSheet({
  shareId,
  onClose,
}: {
  shareId: string;
  onClose: () => void;
}): ReactNode {
  const services = useServices();
  const runAction = useAccountAction();
  const fix = useUserLocation((state) => state.fix);
  const [message, setMessage] = useState('');

  const handleSubmit = (): void => {
    const checkIn = buildCheckIn(shareId, message, fix);
    runAction(async () => {
      await sendCheckIn(services, checkIn);
      onClose();
    });
  };

  return (
    <FormSheet
      title="Check in"
      submitButton={{ label: 'Send check-in', icon: 'send', onPress: handleSubmit }}
      hasUnsavedInput={message !== '' && !QUICK_MESSAGES.includes(message)}
      onClose={onClose}
    >
      <MessageField onChange={setMessage} />
      <PositionNotice />
    </FormSheet>
  );
}

/** Holds the text itself, because a prop reaches the sheet's portal one render late. */
function MessageField({ onChange }: { onChange: (message: string) => void }): ReactNode {
  const [message, setMessage] = useState('');
  const handleChange = (text: string): void => {
    setMessage(text);
    onChange(text);
  };
  return (
    <>
      <View style={styles.chips}>
        {QUICK_MESSAGES.map((text) => (
          <Chip
            key={text}
            label={text}
            isSelected={text === message}
            onPress={() => handleChange(text === message ? '' : text)}
          />
        ))}
      </View>
      <TextField
        label="Message (optional)"
        hint={`${message.length} of ${MAX_MESSAGE_LENGTH} characters`}
        value={message}
        maxLength={MAX_MESSAGE_LENGTH}
        onChangeText={handleChange}
      />
    </>
  );
}

function PositionNotice(): ReactNode {
  const { fix, permission, isEnabled } = useUserLocation((state) => state);
  const requestLocation = useRequestLocation();
  const { formatShortDistance } = useUnits();
  const nowMs = useCurrentTime();
  if (fix)
    return (
      <Notice
        icon="crosshairs-gps"
        title="Your position is included"
        message={joinDetails(
          `Measured ${formatAge(fix.timestampMs, nowMs)}`,
          fix.accuracyM !== null && `Within ${formatShortDistance(Math.max(fix.accuracyM, 10))}`,
        )}
      />
    );
  if (isEnabled && permission.status === 'granted')
    return (
      <Notice
        icon="crosshairs"
        title="Finding your position…"
        message="You can wait, or check in without it."
      />
    );
  return (
    <Notice
      icon="crosshairs-off"
      tone="caution"
      title="No position is included"
      message="Tap to allow location."
      onPress={requestLocation}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
