import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const SAMSUNG_STEP_IDS = ['unrestrictedBattery', 'sleepingApps'];

async function openChecklistOn(
  manufacturer: string,
  confirmedStepIds: string[] = [],
) {
  const app = await renderApp({
    setUp(phone, stores) {
      phone.deviceInfo.manufacturer = manufacturer;
      stores.checklist.saveChanges({ confirmedStepIds });
    },
  });
  await pressButton(/^Checklist/);
  return app;
}

describe('vendor guide', () => {
  it('is absent on a phone without vendor steps', async () => {
    await openChecklistOn('Google');

    expect(screen.queryByText('Google settings')).toBeNull();
  });

  it('shows the Xiaomi steps on a Redmi phone', async () => {
    await openChecklistOn('Redmi');

    await pressButton('Fix: Redmi settings');

    expect(screen.getByText('Allow the PIN screen')).toBeVisible();
  });

  it('opens the page of a step', async () => {
    const { phone } = await openChecklistOn('Xiaomi');
    await pressButton('Fix: Xiaomi settings');

    await pressButton('Open settings: Allow autostart');

    expect(phone.systemSettings.openedPages).toEqual(['vendorAutostart']);
  });

  it('completes the checklist once every step is confirmed', async () => {
    await openChecklistOn('samsung', ['unrestrictedBattery']);
    await pressButton('Fix: Samsung settings');

    await pressControl('checkbox', 'Done: Keep StayPut awake');
    await pressButton('Back');

    expect(screen.getByText('All set')).toBeVisible();
  });

  it('lets the owner undo a confirmation', async () => {
    await openChecklistOn('samsung', SAMSUNG_STEP_IDS);
    await pressButton(/Samsung settings/);

    await pressControl('checkbox', 'Done: Keep StayPut awake');

    expect(screen.getByText('1 step left')).toBeVisible();
  });

  it('leaves a step unconfirmed when the write fails', async () => {
    const { phone } = await openChecklistOn('samsung');
    await pressButton('Fix: Samsung settings');
    phone.storage.failsWrites = true;

    await pressControl('checkbox', 'Done: Keep StayPut awake');

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });
});

describe('power-off guide', () => {
  async function openGuideOn(manufacturer: string) {
    const app = await openChecklistOn(manufacturer);
    await pressButton(/Lock before power-off/);
    return app;
  }

  it('states that the app cannot prevent a power-off', async () => {
    await openGuideOn('samsung');

    expect(
      screen.getByText('StayPut cannot prevent a power-off'),
    ).toBeVisible();
  });

  it.each([
    ['lock network', 'samsung'],
    ['power off', 'Fairphone'],
  ])('gives the search term "%s" on %s', async (searchTerm, manufacturer) => {
    await openGuideOn(manufacturer);

    expect(screen.getByText(searchTerm)).toBeVisible();
  });

  it('gives the Vivo path on an iQOO phone', async () => {
    await openGuideOn('iQOO');

    expect(screen.getByText(/Unlock to power off/)).toBeVisible();
  });

  it('gives no steps on a phone that lacks the setting', async () => {
    await openGuideOn('Google');

    expect(screen.queryByText('Turn that setting on')).toBeNull();
  });

  it('offers to fix a missing screen lock', async () => {
    const app = await openGuideOn('Google');
    await app.runAction(() => app.phone.deviceMonitor.setSecureLock(false));

    await pressButton('Fix: Screen lock');

    expect(app.phone.systemSettings.openedPages).toEqual(['screenLock']);
  });
});
