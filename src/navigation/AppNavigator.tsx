import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useLanguage } from '../i18n/LanguageContext';
import { getLayoutDirection } from '../i18n/languages';
import { ChecklistScreen } from '../screens/checklist/ChecklistScreen';
import { PowerOffGuideScreen } from '../screens/checklist/PowerOffGuideScreen';
import { VendorGuideScreen } from '../screens/checklist/VendorGuideScreen';
import { OwnerContactScreen } from '../screens/contact/OwnerContactScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { PhotoViewerScreen } from '../screens/events/PhotoViewerScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ChangePinScreen } from '../screens/pin/ChangePinScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { ProScreen } from '../screens/pro/ProScreen';
import { ScheduleRuleScreen } from '../screens/schedule/ScheduleRuleScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { PrivacyPolicyScreen } from '../screens/settings/PrivacyPolicyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SoundScreen } from '../screens/sound/SoundScreen';
import { BillPhotoScreen } from '../screens/theftKit/BillPhotoScreen';
import { TheftKitScreen } from '../screens/theftKit/TheftKitScreen';
import { usePalette } from '../theme/PaletteContext';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

interface AppNavigatorProps {
  isSetUp: boolean;
}

/** The screens that are reachable while the alarm is Disarmed. */
export function AppNavigator({ isSetUp }: AppNavigatorProps): ReactElement {
  const palette = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: palette.colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.screenBackground },
  };
  return (
    <NavigationContainer
      theme={theme}
      direction={getLayoutDirection(useLanguage())}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSetUp ? (
          <Stack.Screen name="Home" component={HomeScreen} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="PowerOffGuide" component={PowerOffGuideScreen} />
        <Stack.Screen name="VendorGuide" component={VendorGuideScreen} />
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="OwnerContact" component={OwnerContactScreen} />
        <Stack.Screen name="TheftKit" component={TheftKitScreen} />
        <Stack.Screen name="BillPhoto" component={BillPhotoScreen} />
        <Stack.Screen name="Pro" component={ProScreen} />
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        <Stack.Screen name="ScheduleRule" component={ScheduleRuleScreen} />
        <Stack.Screen name="Sound" component={SoundScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
