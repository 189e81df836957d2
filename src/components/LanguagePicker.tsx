import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NATIVE_LANGUAGE_NAMES } from '../i18n/languages';
import { useWindowClass } from '../theme/useWindowClass';
import { LANGUAGE_CODES, type LanguageCode } from '../types/languages';
import { AppText } from './AppText';
import { Tile } from './Tile';
import { TileGrid } from './TileGrid';

interface LanguagePickerProps {
  value: LanguageCode;
  onChange(language: LanguageCode): void;
}

export function LanguagePicker({
  value,
  onChange,
}: LanguagePickerProps): ReactElement {
  // isNarrow depends on the language, so it would move the tiles at each choice.
  const { isVeryNarrow } = useWindowClass();
  return (
    <TileGrid
      role="radiogroup"
      items={LANGUAGE_CODES}
      columnCount={isVeryNarrow ? 1 : 2}
      renderTile={language => (
        <Tile
          role="radio"
          isChecked={language === value}
          onPress={() => onChange(language)}
        >
          <AppText
            variant="heading"
            fontLanguage={language}
            style={styles.name}
          >
            {NATIVE_LANGUAGE_NAMES[language]}
          </AppText>
        </Tile>
      )}
    />
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
