import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/^About/);
});

it('shows the app version', () => {
  expect(screen.getByText('Version 1.0.0')).toBeVisible();
});

it('states that a model made the translations', () => {
  expect(screen.getByText(/made by an AI model/)).toBeVisible();
});

it('shows the notice of a license when its row is pressed', async () => {
  await pressButton(/Licenses/);

  await pressButton(/Poppins/);

  expect(screen.getByText(/The Poppins Project Authors/)).toBeVisible();
});
