import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile, Icon, ProgressBar, Touchable } from '@/shared/components';
import { MIN_TOUCH_SIZE, spacing } from '@/shared/design';
import { useUnits } from '@/shared/units';

import { PanelText } from './PanelText';
import type { FollowProgress } from '../../services/followedRoute.service';
import type { Remark } from '../../types';

interface FollowStatusProps {
  progress: FollowProgress;
  remark: Remark | null;
  gainM: number | null;
}

/** The progress bar. Pressing it shows the hiker's position on the elevation profile. */
export function FollowStatus({ progress, remark, gainM }: FollowStatusProps): ReactNode {
  const { formatDistance, formatHeight } = useUnits();
  const [isProfileShown, setIsProfileShown] = useState(false);
  const { fraction, isReversed, lengthM, remainingDistanceM, elevationsM } = progress;
  const hasProfile = elevationsM.length > 0;

  const summary = (
    <View style={styles.summary}>
      <View style={hasProfile && styles.barBesideToggle}>
        <ProgressBar label="Route progress" fraction={fraction} />
      </View>
      <View style={styles.captions}>
        <PanelText>
          <PanelText variant="label" color="secondary">
            {Math.round(fraction * 100)}%
          </PanelText>
          {` · ${formatDistance(remainingDistanceM)} ${isReversed ? 'to the start' : 'to go'}`}
        </PanelText>
        {remark && (
          <PanelText
            variant="label"
            color={remark.isWarning ? 'caution' : 'primary'}
            isTabular={false}
          >
            {remark.text}
          </PanelText>
        )}
      </View>
    </View>
  );
  if (!hasProfile) return summary;

  return (
    <Touchable
      aria-expanded={isProfileShown}
      accessibilityHint="Shows or hides the elevation profile"
      onPress={() => setIsProfileShown(!isProfileShown)}
      style={styles.button}
    >
      {summary}
      <Icon
        name={isProfileShown ? 'chevron-up' : 'chart-areaspline-variant'}
        size={20}
        color="textSecondary"
        style={styles.toggle}
      />
      {isProfileShown && (
        <View style={styles.profile}>
          <ElevationProfile
            elevationsM={elevationsM}
            lengthM={lengthM}
            markerDistanceM={fraction * lengthM}
            height={96}
          />
          {gainM !== null && <PanelText>{formatHeight(gainM)} climbed so far</PanelText>}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.xs, paddingVertical: 6 },
  summary: { gap: 6 },
  barBesideToggle: { marginRight: 28 },
  toggle: { position: 'absolute', top: 0, right: 0 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  profile: { marginTop: spacing.sm },
});
