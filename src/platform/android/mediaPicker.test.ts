import type * as DocumentPicker from '@react-native-documents/picker';
import { createAndroidMediaPicker } from './mediaPicker';

const DOCUMENT = {
  uri: 'content://documents/1',
  name: 'My horn.mp3',
  size: 4096,
};

function createFixture() {
  const imagePicker = {
    launchImageLibrary: jest.fn(),
    launchCamera: jest.fn(),
  };
  const documentPicker = {
    pick: jest.fn().mockResolvedValue([DOCUMENT]),
    keepLocalCopy: jest.fn(),
    isErrorWithCode: (error: object) => 'code' in error,
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    types: { audio: 'audio/*' },
  };
  const mediaPicker = createAndroidMediaPicker(
    () => imagePicker,
    () => documentPicker as unknown as typeof DocumentPicker,
    { pickRingtone: jest.fn() },
  );
  return { mediaPicker, imagePicker, documentPicker };
}

describe.each([
  ['pickImage', 'launchImageLibrary'],
  ['captureImage', 'launchCamera'],
] as const)('%s', (methodName, libraryMethodName) => {
  function pickWithResponse(response: object) {
    const { mediaPicker, imagePicker } = createFixture();
    imagePicker[libraryMethodName].mockResolvedValue(response);
    return mediaPicker[methodName]();
  }

  it('resolves with the URI of the image', async () => {
    const uri = 'file:///cache/bill.jpg';
    expect(await pickWithResponse({ assets: [{ uri }] })).toBe(uri);
  });

  it('resolves null when the owner cancels', async () => {
    expect(await pickWithResponse({ didCancel: true })).toBeNull();
  });

  it('rejects when the response has an errorCode', async () => {
    await expect(pickWithResponse({ errorCode: 'others' })).rejects.toThrow(
      'errorCode others',
    );
  });
});

describe('pickSoundFile', () => {
  it('resolves with the name and size without copying the file', async () => {
    const { mediaPicker, documentPicker } = createFixture();
    expect(await mediaPicker.pickSoundFile()).toMatchObject({
      name: 'My horn.mp3',
      sizeBytes: 4096,
    });
    expect(documentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  it('resolves null when the owner cancels', async () => {
    const { mediaPicker, documentPicker } = createFixture();
    documentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await mediaPicker.pickSoundFile()).toBeNull();
  });

  it('rejects when the size is unknown', async () => {
    const { mediaPicker, documentPicker } = createFixture();
    documentPicker.pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);
    await expect(mediaPicker.pickSoundFile()).rejects.toThrow(
      'no name or size',
    );
  });
});

describe('createTemporaryCopy', () => {
  async function copyWithResult(result: object) {
    const { mediaPicker, documentPicker } = createFixture();
    documentPicker.keepLocalCopy.mockResolvedValue([result]);
    const soundFile = await mediaPicker.pickSoundFile();
    return soundFile?.createTemporaryCopy();
  }

  it('resolves with the URI of the copy', async () => {
    const localUri = 'file:///cache/sound';
    expect(await copyWithResult({ status: 'success', localUri })).toBe(
      localUri,
    );
  });

  it('rejects when the copy has the status error', async () => {
    await expect(
      copyWithResult({ status: 'error', copyError: 'ENOSPC' }),
    ).rejects.toThrow('ENOSPC');
  });
});
