import type { ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';

import { Icon, IconButton } from '@/shared/components';
import { createThemedStyles, fontFamilies, radius, spacing, useColors } from '@/shared/design';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  ref: Ref<TextInput>;
  value: string;
  onChange: (value: string) => void;
}

/** The Search tab's text field, with a clear button. */
export function SearchField({ ref, value, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={24} />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label="Search"
        placeholder="Trails, campgrounds, parks"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
  },
}));
