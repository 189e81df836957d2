import { screen } from '@testing-library/react-native';
import { setVendor } from '../../../dev/testing/checklistSetUp';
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
    setUp: setVendor(manufacturer, confirmedStepIds),
  });
  await pressButton(/^Checklist/);
  return app;
}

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
  await pressButton(/^Ready/);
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
