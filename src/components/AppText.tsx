import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useLanguage } from '../i18n/LanguageContext';
import { leftToRightStyle } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import type { ColorToken } from '../theme/palettes';
import { getFontStyle, type TextVariant } from '../theme/typography';
import type { LanguageCode } from '../types/languages';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** For phone numbers, IMEIs and other digit groups. */
  isLeftToRight?: boolean;
  /** Selects the font of a language other than the app's. */
  fontLanguage?: LanguageCode;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  isLeftToRight = false,
  fontLanguage,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const language = useLanguage();

  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        getFontStyle(variant, fontLanguage ?? language),
        { color: palette[color] },
        isCentered && styles.centered,
        isLeftToRight && leftToRightStyle,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
