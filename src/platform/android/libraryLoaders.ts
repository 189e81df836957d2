// Importing one of these libraries creates its native module. Each loader defers
// that to the first use, so that the engine's start does not wait for it.
// Metro's inline requires do not defer a default import or a passed argument.

import type { SpeechLibrary } from './speech';
import type { TorchLibrary } from './torch';

export function loadBiometrics(): typeof import('react-native-biometrics').default {
  return require('react-native-biometrics').default;
}

export function loadDatePicker(): typeof import('react-native-date-picker').default {
  return require('react-native-date-picker').default;
}

export function loadDocumentPicker(): typeof import('@react-native-documents/picker') {
  return require('@react-native-documents/picker');
}

export function loadFileSystem(): typeof import('react-native-fs') {
  return require('react-native-fs');
}

export function loadImagePicker(): typeof import('react-native-image-picker') {
  return require('react-native-image-picker');
}

export function loadNotifee(): typeof import('@notifee/react-native') {
  return require('@notifee/react-native');
}

export function loadShare(): typeof import('react-native-share').default {
  return require('react-native-share').default;
}

export function loadTextToSpeech(): SpeechLibrary {
  return require('react-native-tts').default;
}

export function loadTorch(): TorchLibrary {
  return require('react-native-torch').default;
}

export function loadVisionCamera(): typeof import('react-native-vision-camera').VisionCamera {
  return require('react-native-vision-camera').VisionCamera;
}
