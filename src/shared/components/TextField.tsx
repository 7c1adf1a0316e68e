import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, fontFamilies, radius, spacing, useColors } from '../design';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
}

/** A labeled text input with its error beneath. */
export function TextField({ label, error, hint, style, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="detail" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
