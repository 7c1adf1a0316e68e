import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/shared/components';
import { spacing } from '@/shared/design';

import { useRecorderActions } from '../hooks/useRecorderActions';

/** The Record screen's panel before a hike. */
export function StartPanel(): ReactNode {
  const navigation = useNavigation();
  const { startHike } = useRecorderActions();
  const { mutate, isPending } = useMutation({ mutationFn: () => startHike(null) });
  return (
    <>
      <View style={styles.text}>
        <Text variant="title" maxFontSizeMultiplier={1.35}>
          Ready when you are
        </Text>
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.35}>
          Recording works with the screen off and no signal.
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Start hike"
          icon="record-circle-outline"
          isLoading={isPending}
          onPress={() => mutate()}
          style={styles.start}
        />
        <Button
          label="Find a trail"
          emphasis="outlined"
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
          style={styles.find}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  start: { flexGrow: 4 },
  find: { flexGrow: 1 },
});
