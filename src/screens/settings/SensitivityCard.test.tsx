import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

it.each([
  ['Low', 2],
  ['High', 8],
])('stores %s as sensitivity %i', async (level, expected) => {
  const app = await renderApp();

  await pressControl('radio', level);

  expect(app.stores.settings.getState().sensitivity).toBe(expected);
});

it('accepts a value between the levels from the slider with Pro', async () => {
  await renderApp({ isPro: true });

  fireEvent(screen.getByLabelText('Sensitivity from 1 to 9'), 'valueChange', 7);

  expect(screen.getByRole('heading', { name: 'Sensitivity: 7' })).toBeVisible();
});

it('selects the nearest level for a stored Pro value without Pro', async () => {
  await renderApp({ settings: { sensitivity: 7 } });

  expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
});
