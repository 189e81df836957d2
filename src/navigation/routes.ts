import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Onboarding: undefined;
  Home: undefined;
  Settings: undefined;
  Language: undefined;
  ChangePin: undefined;
  About: undefined;
  PrivacyPolicy: undefined;
  Licenses: undefined;
  Checklist: undefined;
  PowerOffGuide: undefined;
  VendorGuide: undefined;
  Events: undefined;
  EventDetail: { eventId: string };
  PhotoViewer: { eventId: string; photoId: string };
  OwnerContact: undefined;
  TheftKit: undefined;
  BillPhoto: undefined;
  Pro: undefined;
  Schedule: undefined;
  ScheduleRule: { ruleId?: string };
  Sound: undefined;
  Practice: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Route>;

declare global {
  namespace ReactNavigation {
    /** Types every `useNavigation()` call. */
    interface RootParamList extends RouteParams {}
  }
}
