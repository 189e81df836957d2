import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useLanguage } from '../i18n/LanguageContext';
import { leftToRightStyle, radii, spacing } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { ColorToken } from '../theme/palettes';
import { getFontStyle } from '../theme/typography';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  hintColor?: ColorToken;
  /** Replaces `hint` and marks the field as invalid. */
  error?: string;
  counter?: { length: number; maxLength: number };
  /** For phone numbers and IMEIs. */
  isLeftToRight?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  hintColor = 'textSecondary',
  error,
  counter,
  isLeftToRight = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const { fontFamily, fontSize } = getFontStyle('bodyLarge', useLanguage());
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accentText : palette.border;
  const supportingText = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={[styles.labelRow, styles.inset]}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {counter && (
          <AppText variant="caption" color="textSecondary" isLeftToRight>
            {`${counter.length}/${counter.maxLength}`}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={supportingText}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.accentText}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isLeftToRight && leftToRightStyle,
          {
            fontFamily,
            fontSize,
            color: palette.textPrimary,
            backgroundColor: palette.rowBackground,
            borderColor: error ? palette.dangerText : validBorderColor,
          },
        ]}
      />
      {supportingText !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'dangerText' : hintColor}
          style={styles.inset}
        >
          {supportingText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingVertical: spacing.xs },
  inset: { paddingHorizontal: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: 56,
    padding: spacing.md,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
});
