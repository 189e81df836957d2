import { startApp } from '../../dev/testing/TestApp';
import { readEffectiveSettings } from './effectiveSettings';

const PRO_SETTINGS = {
  countdownSeconds: 20,
  sensitivity: 9,
  soundId: 'laser',
  spokenWarning: true,
  intruderPhoto: true,
};

it('keeps the stored values with Pro', async () => {
  const { stores } = await startApp({ isPro: true, settings: PRO_SETTINGS });
  expect(readEffectiveSettings(stores)).toMatchObject(PRO_SETTINGS);
});

it('applies the free values without Pro', async () => {
  const { stores } = await startApp({
    settings: PRO_SETTINGS,
    triggers: { pocket: true },
  });
  expect(readEffectiveSettings(stores)).toMatchObject({
    countdownSeconds: 5,
    sensitivity: 8,
    soundId: 'siren',
    spokenWarning: false,
    intruderPhoto: false,
    triggers: { pocket: false },
  });
});
