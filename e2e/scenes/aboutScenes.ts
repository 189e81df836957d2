import type { SceneApp, Target } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

/** Opens About, then presses each of `targets`. */
async function openAbout(app: SceneApp, ...targets: Target[]): Promise<void> {
  await app.pressControl('settings.title');
  for (const target of ['about.title' as const, ...targets]) {
    await app.pressControl(target);
  }
}

export const aboutScenes: Scene[] = [
  { name: 'about', runSteps: openAbout },
  {
    name: 'privacy-policy',
    runSteps: app => openAbout(app, 'privacyPolicy.title'),
  },
  { name: 'licenses', runSteps: app => openAbout(app, 'licenses.title') },
  {
    name: 'license-notice',
    runSteps: app => openAbout(app, 'licenses.title', { text: 'Poppins' }),
  },
];
