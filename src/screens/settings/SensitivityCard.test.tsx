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

describe('the native slider', () => {
  const getSlider = () => screen.getByLabelText('Sensitivity from 1 to 9');

  it('is mounted again at the stored value after a failed write', async () => {
    const app = await renderApp({ isPro: true });
    const draggedSlider = getSlider();
    app.phone.storage.failsWrites = true;

    fireEvent(draggedSlider, 'valueChange', 7);

    expect(draggedSlider).not.toBeOnTheScreen();
    expect(getSlider()).toHaveProp('value', 5);
  });

  it('stays mounted during a drag that is saved', async () => {
    await renderApp({ isPro: true });
    const draggedSlider = getSlider();

    fireEvent(draggedSlider, 'valueChange', 7);

    expect(draggedSlider).toBeOnTheScreen();
  });

  it('is inverted in Arabic', async () => {
    const app = await renderApp({ isPro: true, settings: { language: 'ar' } });

    expect(
      screen.getByLabelText(app.services.i18n.t('sensitivity.slider')),
    ).toHaveProp('inverted', true);
  });
});
