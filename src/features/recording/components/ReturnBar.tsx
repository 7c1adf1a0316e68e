import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatTimer } from '@/features/activities';
import { Icon, type IconName, Text, Touchable } from '@/shared/components';
import { fixedColors, MIN_TOUCH_SIZE, spacing, useColors } from '@/shared/design';
import { joinDetails } from '@/shared/format';
import { useUnits } from '@/shared/units';

import { useLiveStats } from '../hooks/useLiveStats';
import { isRecording } from '../services/recordingRules.service';
import { useRecordingState } from '../store/recordingStore';

function useAppearance(): {
  label: string;
  icon: IconName;
  color: string;
  backgroundColor: string;
} {
  const colors = useColors();
  const isPaused = useRecordingState(({ recording }) => !isRecording(recording));
  const isOffRoute = useRecordingState(({ guidance }) => guidance.isOffRoute);
  if (isPaused)
    return {
      label: 'Paused',
      icon: 'pause-circle',
      color: colors.secondary,
      backgroundColor: colors.secondaryTint,
    };
  if (isOffRoute)
    return {
      label: 'Off route',
      icon: 'alert',
      color: fixedColors.ink,
      backgroundColor: fixedColors.warning,
    };
  return {
    label: 'Recording',
    icon: 'record-circle',
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  };
}

/** The strip above the tabs that leads back to the hike in progress. */
export function ReturnBar({ onPress }: { onPress: () => void }): ReactNode {
  const { formatDistance } = useUnits();
  const { elapsedS, distanceM } = useLiveStats();
  const { label, icon, color, backgroundColor } = useAppearance();
  return (
    <Touchable
      accessibilityHint="Returns to your hike"
      onPress={onPress}
      style={[styles.bar, { backgroundColor }]}
    >
      <Icon name={icon} size={20} style={{ color }} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} style={[styles.label, { color }]}>
        {label}
      </Text>
      <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.3} style={{ color }}>
        {joinDetails(formatTimer(elapsedS), formatDistance(distanceM))}
      </Text>
      <Icon name="chevron-up" style={{ color }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
