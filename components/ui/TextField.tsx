import { type ReactElement, useId } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { FONTS, RADIUS, SPACE, TYPE } from '@/constants/scales';
import { makeStyles, useTheme } from '@/hooks/theme-provider';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown under the field until there is an error. */
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const noteId = useId();

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" tone="muted" style={styles.note}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error || hint}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={TYPE.body.maxScale}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...props}
        style={[styles.input, Boolean(error) && styles.invalid]}
      />
      <FieldError id={noteId} message={error} />
      {hint && !error ? (
        <Text id={noteId} variant="caption" tone="muted" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: SPACE.xs },
  note: { paddingHorizontal: SPACE.xs },
  input: {
    minHeight: 52,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.inset,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    outlineColor: colors.primary,
    fontFamily: FONTS.regular,
    fontSize: TYPE.button.fontSize,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
