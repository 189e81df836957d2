/** Each ID is also the name of a WAV file in android/app/src/main/res/raw. */
export const BUNDLED_SOUND_IDS = [
  'siren',
  'police_wail',
  'fire_alarm',
  'air_horn',
  'laser',
] as const;
export type BundledSoundId = (typeof BUNDLED_SOUND_IDS)[number];
