import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName, Text, Touchable } from '@/shared/components';
import { fixedColors, MIN_TOUCH_SIZE, radius, shadows, spacing } from '@/shared/design';
import { formatAge } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';
import { useServices } from '@/shared/services';
import { useUnits } from '@/shared/units';

import { useLastFix } from '../hooks/useLastFix';
import { computeBearingToRoute, describeDeviation } from '../services/deviation.service';
import type { RouteDeviation } from '../services/guidance.service';
import { getRecorder } from '../services/recorder.service';
import { useRecordingState } from '../store/recordingStore';

const STALE_FIX_AGE_MS = 60_000;

interface OffRouteBannerProps {
  deviation: RouteDeviation;
  onMinimize: () => void;
  onOptionsPress: () => void;
}

/** The distance and direction back to the route. The arrow is north-up, like the map. */
export function OffRouteBanner({
  deviation,
  onMinimize,
  onOptionsPress,
}: OffRouteBannerProps): ReactNode {
  const recorder = getRecorder(useServices());
  const isFocused = useIsFocused();
  const nowMs = useCurrentTime();
  const { unitSystem } = useUnits();
  const isMuted = useRecordingState(({ guidance }) => guidance.isMuted);
  const fixTimeMs = useLastFix()?.timestampMs ?? nowMs;
  useEffect(() => AccessibilityInfo.announceForAccessibility('Off route'), []);

  return (
    <View style={[styles.banner, { paddingTop: useSafeAreaInsets().top + spacing.md }]}>
      {isFocused && <StatusBar style="dark" />}
      <View style={[styles.row, styles.summary]}>
        <View
          style={[
            styles.arrow,
            { transform: [{ rotate: `${computeBearingToRoute(deviation)}deg` }] },
          ]}
        >
          <Icon name="arrow-up-bold" size={36} style={styles.arrowIcon} />
        </View>
        <View accessible role="alert" style={styles.fill}>
          <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.ink}>
            Off route
          </Text>
          <Text variant="heading" isTabular maxFontSizeMultiplier={1.3} style={styles.ink}>
            {describeDeviation(deviation, unitSystem)}
          </Text>
        </View>
        <View style={styles.muteDisc}>
          <BannerButton
            icon={isMuted ? 'vibrate-off' : 'vibrate'}
            label={isMuted ? 'Unmute alerts' : 'Mute alerts until back on route'}
            onPress={() => void recorder.setAlertsMuted(!isMuted)}
          />
        </View>
      </View>
      <View style={[styles.row, styles.advice]}>
        <BannerButton icon="chevron-down" label="Minimize" onPress={onMinimize} />
        <Text
          variant="label"
          maxFontSizeMultiplier={1.3}
          style={[styles.ink, styles.fill, styles.adviceText]}
        >
          {nowMs - fixTimeMs > STALE_FIX_AGE_MS
            ? `No GPS. This is where you were ${formatAge(fixTimeMs, nowMs)}.`
            : 'If the way isn’t clear, retrace your blue track.'}
        </Text>
        <BannerButton icon="dots-vertical" label="Hike options" onPress={onOptionsPress} />
      </View>
    </View>
  );
}

function BannerButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} style={styles.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    backgroundColor: fixedColors.warning,
    ...shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  advice: {
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: `${fixedColors.ink}26`,
  },
  arrow: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: fixedColors.ink,
  },
  arrowIcon: { color: fixedColors.warning },
  muteDisc: { borderRadius: radius.pill, backgroundColor: `${fixedColors.ink}1F` },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { flex: 1 },
  adviceText: { paddingVertical: 6, textAlign: 'center' },
  ink: { color: fixedColors.ink },
});
