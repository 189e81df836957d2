import type * as DocumentPicker from '@react-native-documents/picker';
import type * as ImagePicker from 'react-native-image-picker';
import type { MediaPicker, PickedSoundFile } from '../externalApps';
import type { Spec } from './specs/NativeRingtonePicker';

/** Keeps the small print of an A4 bill legible, at about 220 dpi. */
const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.8,
} as const;

/** The image picker resolves on a cancel and on an error too. */
function getPickedImageUri(
  response: ImagePicker.ImagePickerResponse,
): string | null {
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(
      `The image picker failed with errorCode ${response.errorCode}: ${response.errorMessage}`,
    );
  }
  return uri;
}

async function pickAudioDocument(
  picker: typeof DocumentPicker,
): Promise<PickedSoundFile> {
  const [{ uri, name, size }] = await picker.pick({ type: picker.types.audio });
  if (name === null || size === null) {
    throw new Error(
      `The document provider reported no name or size for ${uri}`,
    );
  }
  return {
    name,
    sizeBytes: size,
    async createTemporaryCopy() {
      // fileName needs no percent-encoding, which react-native-fs would not decode.
      const [copy] = await picker.keepLocalCopy({
        files: [{ uri, fileName: 'sound' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
      }
      return copy.localUri;
    },
  };
}

export function createAndroidMediaPicker(
  loadImagePicker: () => typeof ImagePicker,
  loadDocumentPicker: () => typeof DocumentPicker,
  ringtonePicker: Spec,
): MediaPicker {
  return {
    pickImage: () =>
      loadImagePicker()
        .launchImageLibrary(IMAGE_OPTIONS)
        .then(getPickedImageUri),

    captureImage: () =>
      loadImagePicker().launchCamera(IMAGE_OPTIONS).then(getPickedImageUri),

    pickRingtone: () => ringtonePicker.pickRingtone(),

    async pickSoundFile() {
      const picker = loadDocumentPicker();
      try {
        return await pickAudioDocument(picker);
      } catch (error) {
        if (
          picker.isErrorWithCode(error) &&
          error.code === picker.errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
