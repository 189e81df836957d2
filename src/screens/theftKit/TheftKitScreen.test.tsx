import { fireEvent, screen } from '@testing-library/react-native';
import type { FakePhone } from '../../../dev/fakes/FakePhone';
import { addSampleTheftKit } from '../../../dev/sampleData';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestAppOptions } from '../../../dev/testing/TestApp';

const IMEI = '490154203237518';

async function openTheftKit(setUp?: TestAppOptions['setUp']) {
  const app = await renderApp({ setUp });
  await pressButton(/Theft kit/);
  return app;
}

function enterImei(text: string, label = 'IMEI 1') {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

describe('IMEI', () => {
  test.each(['49-015420-323751-8', '490154203237518/01'])(
    'stores %s as 15 digits',
    async text => {
      const app = await openTheftKit();
      enterImei(text);
      expect(app.stores.theftKit.getState().imei1).toBe(IMEI);
    },
  );

  test('shows no length error while it is being typed', async () => {
    await openTheftKit();
    fireEvent.changeText(screen.getByLabelText('IMEI 1'), '4901');
    expect(screen.queryByText(/This has 4/)).toBeNull();
  });

  test('reports 14 digits and keeps the typed text and the stored value', async () => {
    const app = await openTheftKit(addSampleTheftKit);
    enterImei('49015420323751');
    expect(
      screen.getByRole('alert', { name: /This has 14/ }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('IMEI 1')).toHaveDisplayValue(
      '49015420323751',
    );
    expect(app.stores.theftKit.getState().imei1).toBe(IMEI);
  });

  test('rejects the same IMEI twice', async () => {
    const app = await openTheftKit();
    enterImei(IMEI);
    enterImei(IMEI, 'IMEI 2');
    expect(
      screen.getByRole('alert', { name: /same as your other IMEI/ }),
    ).toBeOnTheScreen();
    expect(app.stores.theftKit.getState().imei2).toBeNull();
  });

  test('is removed when its field is left empty', async () => {
    const app = await openTheftKit(addSampleTheftKit);
    enterImei('');
    expect(app.stores.theftKit.getState().imei1).toBeNull();
  });

  test('is removed when the screen closes with its field emptied and focused', async () => {
    const app = await openTheftKit(addSampleTheftKit);
    fireEvent.changeText(screen.getByLabelText('IMEI 1'), '');
    await pressButton('Back');
    expect(app.stores.theftKit.getState().imei1).toBeNull();
  });

  test('is marked as unsaved after a failed write', async () => {
    const app = await openTheftKit();
    app.phone.storage.failsWrites = true;
    enterImei(IMEI);
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test('asks before Back drops an incomplete IMEI', async () => {
    await openTheftKit();
    enterImei('4901');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('bill photo', () => {
  async function openBill() {
    const app = await openTheftKit(addSampleTheftKit);
    await pressButton(/View or replace/);
    return { app, originalKit: app.stores.theftKit.getState() };
  }

  async function replacePhoto() {
    await pressButton('Replace photo');
    await pressButton('Choose from gallery');
  }

  test.each([/Take a photo/, /Choose from gallery/])(
    'is stored by %s',
    async name => {
      const app = await openTheftKit();
      await pressButton(name);
      expect(app.phone.fileStorage.listFilePaths()).toEqual([
        app.stores.theftKit.getState().billPhotoPath,
      ]);
    },
  );

  test('offers the system settings when the camera is denied', async () => {
    const app = await openTheftKit(({ systemSettings }) => {
      systemSettings.setRequirement('camera', false);
      systemSettings.promptResults.camera = 'denied';
    });
    await pressButton(/Take a photo/);
    await pressButton('Open settings');
    expect(app.phone.systemSettings.openedPages).toEqual(['appInfo']);
  });

  test('leaves only the new file when it is replaced', async () => {
    const { app, originalKit } = await openBill();
    await replacePhoto();
    const { billPhotoPath } = app.stores.theftKit.getState();
    expect(billPhotoPath).not.toBe(originalKit.billPhotoPath);
    expect(app.phone.fileStorage.listFilePaths()).toEqual([billPhotoPath]);
  });

  test.each<[string, (phone: FakePhone) => void]>([
    ['a canceled picker', phone => (phone.mediaPicker.behavior = 'cancel')],
    ['a failed picker', phone => (phone.mediaPicker.behavior = 'fail')],
    ['a full disk', phone => (phone.fileStorage.isDiskFull = true)],
    ['a failed record write', phone => (phone.storage.failsWrites = true)],
  ])('stays intact after %s', async (_description, injectFailure) => {
    const { app, originalKit } = await openBill();
    injectFailure(app.phone);
    await replacePhoto();
    expect(app.stores.theftKit.getState()).toEqual(originalKit);
    expect(app.phone.fileStorage.listFilePaths()).toEqual([
      originalKit.billPhotoPath,
    ]);
  });

  test('reports a full disk', async () => {
    const app = await openTheftKit();
    app.phone.fileStorage.isDiskFull = true;
    await pressButton(/Choose from gallery/);
    expect(screen.getByText(/Could not add the photo/)).toBeOnTheScreen();
  });

  test('explains an unreadable file and keeps the kit', async () => {
    const { app, originalKit } = await openBill();
    fireEvent(screen.getByRole('img', { name: 'Purchase bill' }), 'error');
    expect(screen.getByText('Photo not found')).toBeOnTheScreen();
    expect(app.stores.theftKit.getState()).toEqual(originalKit);
  });

  test('is removed together with its file', async () => {
    const { app } = await openBill();
    await pressButton('Delete photo');
    await pressButton('Delete');
    expect(
      screen.getByRole('button', { name: /Take a photo/ }),
    ).toBeOnTheScreen();
    expect(app.phone.fileStorage.listFilePaths()).toEqual([]);
  });
});

describe('recovery steps', () => {
  test('stay checked after a restart', async () => {
    const app = await openTheftKit();
    await pressControl('checkbox', /^Block the SIM/);
    await app.restartApp();
    await pressButton(/Theft kit/);
    expect(
      screen.getByRole('checkbox', { name: /^Block the SIM/ }),
    ).toBeChecked();
  });

  test('can be unchecked', async () => {
    const app = await openTheftKit();
    await pressControl('checkbox', /^Block the SIM/);
    await pressControl('checkbox', /^Block the SIM/);
    expect(app.stores.theftKit.getState().stepsDone).toEqual([]);
  });

  test('open their link', async () => {
    const app = await openTheftKit();
    await pressControl('link', /sancharsaathi/);
    expect(app.phone.externalApps.openedUrls).toEqual([
      'https://sancharsaathi.gov.in',
    ]);
  });

  test('name the address when no app opens it', async () => {
    const app = await openTheftKit();
    app.phone.externalApps.behavior = 'fail';
    await pressControl('link', /android\.com\/lock/);
    expect(
      screen.getByText(/Could not open android\.com\/lock/),
    ).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('shares the IMEIs, the steps and the bill photo', async () => {
    const app = await openTheftKit(addSampleTheftKit);
    await pressButton('Send to myself');
    expect(app.phone.externalApps.sharedContents).toEqual([
      {
        subject: 'My StayPut theft kit',
        text: expect.stringMatching(
          /IMEI 1: 490154203237518\nIMEI 2: 356938035643809.*android\.com\/lock.*In India only.*sancharsaathi/s,
        ),
        imagePaths: [app.stores.theftKit.getState().billPhotoPath],
      },
    ]);
  });

  test('shares the text when the bill file is missing', async () => {
    const app = await openTheftKit(addSampleTheftKit);
    app.phone.fileStorage.files = {};
    await pressButton('Send to myself');
    expect(app.phone.externalApps.sharedContents).toMatchObject([
      { imagePaths: [] },
    ]);
  });

  test('is refused while an IMEI is invalid', async () => {
    const app = await openTheftKit();
    enterImei('490154203237519');
    await pressButton('Send to myself');
    expect(screen.getByText(/Check it before you send/)).toBeOnTheScreen();
    expect(app.phone.externalApps.sharedContents).toEqual([]);
  });

  test('is prompted from a change until the kit is sent', async () => {
    await openTheftKit();
    enterImei(IMEI);
    expect(screen.getByText('Changes not sent yet')).toBeOnTheScreen();
    await pressButton('Send to myself');
    expect(screen.queryByText('Changes not sent yet')).toBeNull();
  });

  test('is still prompted after the share sheet is dismissed', async () => {
    const app = await openTheftKit();
    app.phone.externalApps.dismissesShareSheet = true;
    await pressButton(/Take a photo/);
    await pressButton('Send to myself');
    expect(screen.getByText('Changes not sent yet')).toBeOnTheScreen();
  });
});
