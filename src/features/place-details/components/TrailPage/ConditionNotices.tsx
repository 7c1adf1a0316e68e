import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TextLink } from '@/shared/components';
import { spacing } from '@/shared/design';

/** Lists the title of each notice, and on request its text. Blank lines separate notices. */
export function ConditionNotices({ conditionsText }: { conditionsText: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const notices = conditionsText.split('\n\n').map((paragraph) => paragraph.split('\n'));
  return (
    <View style={styles.notices}>
      {notices.map(([title, ...lines], index) => (
        <View key={index}>
          <Text>{title}</Text>
          {isExpanded && lines.length > 0 && (
            <Text variant="detail" color="textSecondary">
              {lines.join('\n')}
            </Text>
          )}
        </View>
      ))}
      {notices.some((lines) => lines.length > 1) && (
        <TextLink
          label={isExpanded ? 'Show less' : 'Read more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 6, paddingBottom: spacing.xs },
});
