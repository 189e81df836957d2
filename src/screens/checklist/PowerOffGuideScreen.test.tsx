import { screen } from '@testing-library/react-native';
import { setVendor } from '../../../dev/testing/checklistSetUp';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

async function openGuideOn(manufacturer: string) {
  const app = await renderApp({ setUp: setVendor(manufacturer) });
  await pressButton(/^Checklist/);
  await pressButton(/Lock before power-off/);
  return app;
}

it('states that the app cannot prevent a power-off', async () => {
  await openGuideOn('samsung');

  expect(screen.getByText('StayPut cannot prevent a power-off')).toBeVisible();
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
