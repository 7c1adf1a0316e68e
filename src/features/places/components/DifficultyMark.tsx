import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/shared/components';
import { type ColorName, useColors } from '@/shared/design';

import { DIFFICULTY_LABELS } from '../places.config';
import type { Difficulty } from '../types';

const SHAPES: Record<Difficulty, { width: number; color: ColorName; path: string }> = {
  easy: { width: 12, color: 'trail', path: 'M0.5 6A5.5 5.5 0 1 0 11.5 6A5.5 5.5 0 1 0 0.5 6Z' },
  moderate: { width: 12, color: 'secondary', path: 'M1 1H11V11H1Z' },
  hard: { width: 12, color: 'longtrail', path: 'M6 0L12 6L6 12L0 6Z' },
  strenuous: { width: 20, color: 'text', path: 'M5 0L10 6L5 12L0 6ZM15 0L20 6L15 12L10 6Z' },
};

/** The colored shape of a difficulty. */
export function DifficultyShape({ difficulty }: { difficulty: Difficulty }): ReactNode {
  const { width, color, path } = SHAPES[difficulty];
  return (
    <Svg aria-hidden width={width} height={12}>
      <Path d={path} fill={useColors()[color]} />
    </Svg>
  );
}

/** A difficulty as shape, color and word. */
export function DifficultyMark({ difficulty }: { difficulty: Difficulty }): ReactNode {
  return (
    <View style={styles.mark}>
      <DifficultyShape difficulty={difficulty} />
      <Text variant="label" maxFontSizeMultiplier={1.5}>
        {DIFFICULTY_LABELS[difficulty]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
