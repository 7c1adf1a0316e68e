import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatCount } from '@/shared/format';
import { playImpactHaptic } from '@/shared/haptics';

import { RATING_LABELS, RATINGS } from '../reviews.config';

function selectStarIcon(starNumber: number, rating: number): IconName {
  if (rating >= starNumber - 0.25) return 'star';
  return rating >= starNumber - 0.75 ? 'star-half-full' : 'star-outline';
}

/** A rating, to the nearest half star. */
export function Stars({ rating }: { rating: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.row}>
      {RATINGS.map((starNumber) => (
        <Icon
          key={starNumber}
          name={selectStarIcon(starNumber, rating)}
          size={16}
          color="primary"
        />
      ))}
    </View>
  );
}

interface StarInputProps {
  /** 0 until the user has chosen. */
  rating: number;
  onChange: (rating: number) => void;
}

/** Five large stars to choose a rating with. */
export function StarInput({ rating, onChange }: StarInputProps): ReactNode {
  const handlePress = (starNumber: number): void => {
    playImpactHaptic();
    onChange(starNumber);
  };
  return (
    <View style={styles.input}>
      <View role="radiogroup" aria-label="Rating" style={styles.row}>
        {RATINGS.map((starNumber) => (
          <Touchable
            key={starNumber}
            role="radio"
            aria-label={formatCount(starNumber, 'star')}
            aria-checked={starNumber === rating}
            onPress={() => handlePress(starNumber)}
            style={styles.star}
          >
            <Icon
              name={selectStarIcon(starNumber, rating)}
              size={40}
              color={starNumber <= rating ? 'primary' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </View>
      <Text variant="label" color="textSecondary">
        {RATING_LABELS[rating]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  input: { alignItems: 'center' },
  star: { padding: spacing.xs },
});
