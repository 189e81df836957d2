import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { BackButtonContext } from './components/useBackButton';
import { useRecord } from './hooks/useRecord';
import { LanguageContext } from './i18n/LanguageContext';
import { findPreferredLanguage, getLayoutDirection } from './i18n/languages';
import { RootSwitch } from './navigation/RootSwitch';
import type { AppServices } from './services/createAppServices';
import { ServicesContext } from './services/ServicesContext';
import { PaletteContext } from './theme/PaletteContext';
import { darkPalette, lightPalette } from './theme/palettes';

/** Applies the owner's theme and language, including its layout direction. */
function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { theme } = useRecord('settings');
  const systemColorScheme = useColorScheme();
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const palette = colorScheme === 'light' ? lightPalette : darkPalette;
  const language = findPreferredLanguage([useTranslation().i18n.language]);
  const direction = getLayoutDirection(language);
  return (
    <PaletteContext value={palette}>
      <LanguageContext value={language}>
        <View
          testID="app-root"
          style={[
            styles.root,
            { direction, backgroundColor: palette.screenBackground },
          ]}
        >
          {children}
        </View>
      </LanguageContext>
    </PaletteContext>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <BackButtonContext value={services.platform.backButton}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <DoubleTapGuard clock={services.platform.clock}>
              <AppearanceProvider>
                <RootSwitch />
              </AppearanceProvider>
            </DoubleTapGuard>
          </SafeAreaProvider>
        </BackButtonContext>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
