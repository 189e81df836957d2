import { fireEvent, screen } from '@testing-library/react-native';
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
  it.each(['49-015420-323751-8', '490154203237518/01'])(
    'stores %s as 15 digits',
    async text => {
      const app = await openTheftKit();
      enterImei(text);
      expect(app.stores.theftKit.getState().imei1).toBe(IMEI);
    },
  );

  it('shows no length error while it is being typed', async () => {
    await openTheftKit();
    fireEvent.changeText(screen.getByLabelText('IMEI 1'), '4901');
    expect(screen.queryByText(/This has 4/)).toBeNull();
  });

  it('reports a length of 14 digits', async () => {
    await openTheftKit(addSampleTheftKit);
    enterImei('49015420323751');
    expect(screen.getByRole('alert', { name: /This has 14/ })).toBeVisible();
  });

  it('keeps the typed text when it is invalid', async () => {
    await openTheftKit(addSampleTheftKit);
    enterImei('49015420323751');
    expect(screen.getByLabelText('IMEI 1')).toHaveDisplayValue(
      '49015420323751',
    );
  });

  it('keeps the stored value when the new one is invalid', async () => {
    const app = await openTheftKit(addSampleTheftKit);
    enterImei('49015420323751');
    expect(app.stores.theftKit.getState().imei1).toBe(IMEI);
  });

  it('rejects the same IMEI twice', async () => {
    const app = await openTheftKit();
    enterImei(IMEI);
    enterImei(IMEI, 'IMEI 2');
    expect(
      screen.getByRole('alert', { name: /same as your other IMEI/ }),
    ).toBeVisible();
    expect(app.stores.theftKit.getState().imei2).toBeNull();
  });

  it('is removed when its field is left empty', async () => {
    const app = await openTheftKit(addSampleTheftKit);
    enterImei('');
    expect(app.stores.theftKit.getState().imei1).toBeNull();
  });

  it('is removed when the screen closes with its field emptied and focused', async () => {
    const app = await openTheftKit(addSampleTheftKit);
    fireEvent.changeText(screen.getByLabelText('IMEI 1'), '');
    await pressButton('Back');
    expect(app.stores.theftKit.getState().imei1).toBeNull();
  });

  it('is marked as unsaved after a failed write', async () => {
    const app = await openTheftKit();
    app.phone.storage.failsWrites = true;
    enterImei(IMEI);
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet')).toBeVisible();
  });

  it('asks before Back drops an incomplete IMEI', async () => {
    await openTheftKit();
    enterImei('4901');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('theft steps', () => {
  it('stay checked after a restart', async () => {
    const app = await openTheftKit();
    await pressControl('checkbox', /^Block the SIM/);
    await app.restartApp();
    await pressButton(/Theft kit/);
    expect(
      screen.getByRole('checkbox', { name: /^Block the SIM/ }),
    ).toBeChecked();
  });

  it('can be unchecked', async () => {
    const app = await openTheftKit();
    await pressControl('checkbox', /^Block the SIM/);
    await pressControl('checkbox', /^Block the SIM/);
    expect(app.stores.theftKit.getState().stepsDone).toEqual([]);
  });

  it('open their link', async () => {
    const app = await openTheftKit();
    await pressControl('link', /sancharsaathi/);
    expect(app.phone.externalApps.openedUrls).toEqual([
      'https://sancharsaathi.gov.in',
    ]);
  });

  it('name the address when no app opens it', async () => {
    const app = await openTheftKit();
    app.phone.externalApps.behavior = 'fail';
    await pressControl('link', /android\.com\/lock/);
    expect(
      screen.getByText(/Could not open android\.com\/lock/),
    ).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('shares the IMEIs, the steps and the bill photo', async () => {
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

  it('shares the text when the bill file is missing', async () => {
    const app = await openTheftKit(addSampleTheftKit);
    app.phone.fileStorage.files = {};
    await pressButton('Send to myself');
    expect(app.phone.externalApps.sharedContents).toMatchObject([
      { imagePaths: [] },
    ]);
  });

  it('is refused while an IMEI is invalid', async () => {
    const app = await openTheftKit();
    enterImei('490154203237519');
    await pressButton('Send to myself');
    expect(screen.getByText(/Check it before you send/)).toBeOnTheScreen();
    expect(app.phone.externalApps.sharedContents).toEqual([]);
  });

  it('is prompted from a change until the kit is sent', async () => {
    await openTheftKit();
    enterImei(IMEI);
    expect(screen.getByText('Changes not sent yet')).toBeVisible();
    await pressButton('Send to myself');
    expect(screen.queryByText('Changes not sent yet')).toBeNull();
  });

  it('is still prompted after the share sheet is dismissed', async () => {
    const app = await openTheftKit();
    app.phone.externalApps.dismissesShareSheet = true;
    await pressButton(/Take a photo/);
    await pressButton('Send to myself');
    expect(screen.getByText('Changes not sent yet')).toBeVisible();
  });
});
