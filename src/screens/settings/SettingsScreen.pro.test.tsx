import { fireEvent, screen } from '@testing-library/react-native';
import type { FakePhone } from '../../../dev/fakes/FakePhone';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { PromptResult } from '../../platform/system';

async function openProSettings(setUp?: (phone: FakePhone) => void) {
  const app = await renderApp({ isPro: true, setUp });
  await pressButton('Settings');
  return app;
}

describe('without Pro', () => {
  it.each([
    /^Sound/,
    /Spoken warning/,
    /Intruder photo/,
    /Countdown/,
    /Pocket mode/,
    /Sensitivity from 1 to 9/,
  ])('%s opens the Pro screen', async name => {
    await renderApp();
    await pressButton('Settings');

    await pressButton(name);

    expect(screen.getByRole('heading', { name: 'StayPut Pro' })).toBeVisible();
  });

  it('shows the free countdown instead of the stored one', async () => {
    await renderApp({ settings: { countdownSeconds: 20 } });

    await pressButton('Settings');

    expect(screen.getByRole('button', { name: /Countdown/ })).toHaveTextContent(
      /5 seconds/,
    );
  });
});

describe('with Pro', () => {
  it('saves the countdown from its slider', async () => {
    const { stores } = await openProSettings();
    await pressButton(/Countdown/);

    fireEvent(screen.getByLabelText('Countdown'), 'valueChange', 30);

    expect(stores.settings.getState().countdownSeconds).toBe(30);
  });

  it('opens the sound picker from the name of the current sound', async () => {
    await openProSettings();

    await pressButton(/Classic siren/);

    expect(screen.getByRole('heading', { name: 'Sound' })).toBeVisible();
  });

  it('saves pocket mode as a trigger', async () => {
    const { stores } = await openProSettings();

    await pressControl('switch', /Pocket mode/);

    expect(stores.triggers.getState().pocket).toBe(true);
  });

  it('hides pocket mode without a proximity sensor', async () => {
    await openProSettings(phone => {
      phone.proximitySensor.hardware = 'absent';
    });

    expect(screen.queryByText('Pocket mode')).toBeNull();
  });
});

describe('spoken warning', () => {
  it('is saved by its switch', async () => {
    const { stores } = await openProSettings();

    await pressControl('switch', /Spoken warning/);

    expect(stores.settings.getState().spokenWarning).toBe(true);
  });

  it('warns when the language has no offline voice', async () => {
    await openProSettings(phone =>
      phone.speech.languagesWithoutVoice.push('en'),
    );

    await pressControl('switch', /Spoken warning/);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Only the siren will sound/,
    );
  });
});

describe('intruder photo', () => {
  const DENIAL_TITLE = /No photos will be taken/;

  async function enableIntruderPhoto(promptResult: PromptResult) {
    const app = await openProSettings(({ systemSettings }) => {
      systemSettings.setRequirement('camera', false);
      systemSettings.promptResults.camera = promptResult;
    });
    await pressControl('switch', /Intruder photo/);
    return app.phone.systemSettings;
  }

  it('asks for the camera only when it is switched on', async () => {
    const systemSettings = await enableIntruderPhoto('denied');

    await pressControl('switch', /Intruder photo/);

    expect(systemSettings.requestedPermissions).toEqual(['camera']);
  });

  it('shows no warning after the camera is granted', async () => {
    await enableIntruderPhoto('granted');

    expect(screen.queryByText(DENIAL_TITLE)).toBeNull();
  });

  it('shows a warning after the camera is denied', async () => {
    await enableIntruderPhoto('denied');

    expect(screen.getByText(DENIAL_TITLE)).toBeVisible();
  });

  it('removes the warning once a second prompt is granted', async () => {
    const systemSettings = await enableIntruderPhoto('denied');
    systemSettings.promptResults.camera = 'granted';

    await pressButton(DENIAL_TITLE);

    expect(screen.queryByText(DENIAL_TITLE)).toBeNull();
  });

  it('opens the page of a blocked camera from the warning', async () => {
    const systemSettings = await enableIntruderPhoto('blocked');

    await pressButton(DENIAL_TITLE);

    expect(systemSettings.openedPages).toEqual(['camera']);
  });
});
