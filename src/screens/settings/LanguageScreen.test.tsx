import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestAppOptions } from '../../../dev/testing/TestApp';

async function openLanguage(options?: TestAppOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/^Language/);
  return app;
}

it('applies the chosen language', async () => {
  const app = await openLanguage();

  await pressControl('radio', 'Deutsch');

  expect(app.services.i18n.language).toBe('de');
});

it('returns to the language of the phone', async () => {
  const app = await openLanguage({ settings: { language: 'en' } });
  app.phone.deviceInfo.languageTags = ['fr-FR'];

  await pressControl('switch', /Use the phone’s language/);

  expect(app.services.i18n.language).toBe('fr');
});
