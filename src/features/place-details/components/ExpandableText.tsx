import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TextLink } from '@/shared/components';
import { spacing } from '@/shared/design';

const MAX_UNCOLLAPSED_LENGTH = 260;
const COLLAPSED_LINE_COUNT = 4;

/** An agency's prose, cut to a few lines when it is long. */
export function ExpandableText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text>{text}</Text>;
  return (
    <View style={styles.container}>
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</Text>
      <TextLink
        label={isExpanded ? 'Show less' : 'Read more'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.xs },
});
