import { screen } from '@testing-library/react-native';
import { addSampleContact } from '../../../dev/sampleData';
import { renderApp } from '../../../dev/testing/renderApp';

it('asks a finder to call the owner on the Armed screen', async () => {
  const app = await renderApp({ setUp: addSampleContact });

  await app.armPhone();

  expect(
    screen.getByText('Found this phone? Please call Asha Rao'),
  ).toBeVisible();
});

it('is absent from the Armed screen without a contact', async () => {
  const app = await renderApp();

  await app.armPhone();

  expect(screen.queryByText(/Found this phone/)).toBeNull();
});

it('names an owner who has saved no number', async () => {
  const app = await renderApp({
    setUp: (_phone, stores) =>
      stores.ownerContact.saveChanges({ name: 'Asha' }),
  });

  await app.startRinging();

  expect(screen.getByText('This phone belongs to Asha')).toBeVisible();
});

it("shows the owner's name as typed", async () => {
  const name = "O'Neil {{name}} $t(common.ok) <b>";
  const app = await renderApp({
    setUp: (_phone, stores) => stores.ownerContact.saveChanges({ name }),
  });

  await app.startRinging();

  expect(screen.getByText(`This phone belongs to ${name}`)).toBeVisible();
});
