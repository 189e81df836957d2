import { fireEvent, screen } from '@testing-library/react-native';
import type { FakePhone } from '../../../dev/fakes/FakePhone';
import { addSampleTheftKit } from '../../../dev/sampleData';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import type { TestAppOptions } from '../../../dev/testing/TestApp';

async function openTheftKit(setUp?: TestAppOptions['setUp']) {
  const app = await renderApp({ setUp });
  await pressButton(/Theft kit/);
  return app;
}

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

  it.each([/Take a photo/, /Choose from gallery/])(
    'is stored by %s',
    async name => {
      const app = await openTheftKit();
      await pressButton(name);
      expect(app.phone.fileStorage.listFilePaths()).toEqual([
        app.stores.theftKit.getState().billPhotoPath,
      ]);
    },
  );

  it('offers the system settings when the camera is denied', async () => {
    const app = await openTheftKit(({ systemSettings }) => {
      systemSettings.setRequirement('camera', false);
      systemSettings.promptResults.camera = 'denied';
    });
    await pressButton(/Take a photo/);
    await pressButton('Open settings');
    expect(app.phone.systemSettings.openedPages).toEqual(['appInfo']);
  });

  it('leaves only the new file when it is replaced', async () => {
    const { app, originalKit } = await openBill();
    await replacePhoto();
    const { billPhotoPath } = app.stores.theftKit.getState();
    expect(billPhotoPath).not.toBe(originalKit.billPhotoPath);
    expect(app.phone.fileStorage.listFilePaths()).toEqual([billPhotoPath]);
  });

  it.each<[string, (phone: FakePhone) => void]>([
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

  it('reports a full disk', async () => {
    const app = await openTheftKit();
    app.phone.fileStorage.isDiskFull = true;
    await pressButton(/Choose from gallery/);
    expect(screen.getByText(/Could not add the photo/)).toBeOnTheScreen();
  });

  it('is reported as missing when its file is unreadable', async () => {
    await openBill();
    fireEvent(screen.getByRole('img', { name: 'Purchase bill' }), 'error');
    expect(screen.getByText('Photo not found')).toBeVisible();
  });

  it('stays in the kit when its file is unreadable', async () => {
    const { app, originalKit } = await openBill();
    fireEvent(screen.getByRole('img', { name: 'Purchase bill' }), 'error');
    expect(app.stores.theftKit.getState()).toEqual(originalKit);
  });

  it('leaves no cache copy when it is deleted after being sent', async () => {
    const { phone } = await openTheftKit(addSampleTheftKit);
    await pressButton('Send to myself');
    expect(Object.keys(phone.fileStorage.temporaryFiles)).toHaveLength(1);
    await pressButton(/View or replace/);
    await pressButton('Delete photo');
    await pressButton('Delete');
    expect(phone.fileStorage.temporaryFiles).toEqual({});
  });

  it('is not sent when the disk has no room for its cache copy', async () => {
    const { phone } = await openTheftKit(addSampleTheftKit);
    phone.fileStorage.isDiskFull = true;
    await pressButton('Send to myself');
    expect(screen.getByText(/Could not share/)).toBeOnTheScreen();
  });

  it('is removed together with its file', async () => {
    const { app } = await openBill();
    await pressButton('Delete photo');
    await pressButton('Delete');
    expect(screen.getByRole('button', { name: /Take a photo/ })).toBeVisible();
    expect(app.phone.fileStorage.listFilePaths()).toEqual([]);
  });
});
