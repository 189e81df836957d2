import { screen } from '@testing-library/react-native';
import { addSampleContact } from '../../../dev/sampleData';
import { revokeRequirements } from '../../../dev/testing/checklistSetUp';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import type { TestAppOptions } from '../../../dev/testing/TestApp';
import { STATUS_TIMEOUT_MS } from '../../alarm/engine/systemStatusMonitor';
import type { SystemRequirement } from '../../platform/system';

async function openChecklist(options?: TestAppOptions) {
  const app = await renderApp(options);
  await pressButton(/^Checklist/);
  return app;
}

function openChecklistWithout(...requirements: SystemRequirement[]) {
  return openChecklist({ setUp: revokeRequirements(requirements) });
}

describe('checklist rows', () => {
  it('shows "All set" when every requirement is met', async () => {
    await openChecklist();

    expect(screen.getByRole('heading', { name: 'All set' })).toBeVisible();
  });

  it('shows how many rows need a fix', async () => {
    await openChecklistWithout('batteryExemption', 'fullScreenIntent');

    expect(
      screen.getByRole('heading', { name: '2 things to fix' }),
    ).toBeVisible();
  });

  it('leads with an essential fix', async () => {
    await openChecklistWithout('overlay', 'batteryExemption');

    const [firstFix] = screen.getAllByRole('button', { name: /^Fix/ });

    expect(firstFix).toHaveAccessibleName('Fix: Battery');
  });

  it('folds the rows that are met', async () => {
    await openChecklistWithout('overlay');

    expect(screen.getByText('8 of 9 are OK')).toBeVisible();
    expect(screen.queryByText('Battery')).toBeNull();
  });

  it('follows Do Not Disturb while the app stays open', async () => {
    const app = await openChecklist();

    await app.runAction(() =>
      app.phone.systemSettings.setRequirement('audibleAlarms', false),
    );

    expect(
      screen.getByRole('button', { name: 'Fix: Do Not Disturb' }),
    ).toBeVisible();
  });

  it('asks to fix a Do Not Disturb policy that would mute alarms', async () => {
    await openChecklist({
      setUp(phone) {
        phone.systemSettings.doesPolicyExcludeAlarms = true;
      },
    });

    expect(
      screen.getByRole('button', { name: 'Fix: Do Not Disturb' }),
    ).toBeVisible();
  });

  it('shows the camera row while intruder photo is in effect', async () => {
    await openChecklist({ isPro: true, settings: { intruderPhoto: true } });
    await pressButton(/^Ready/);

    expect(screen.getByText('Camera')).toBeVisible();
  });

  it('omits the camera row when intruder photo is stored without Pro', async () => {
    await openChecklist({ settings: { intruderPhoto: true } });
    await pressButton(/^Ready/);

    expect(screen.queryByText('Camera')).toBeNull();
  });

  it('shows the call row once an owner number is saved', async () => {
    await openChecklist({ setUp: addSampleContact });
    await pressButton(/^Ready/);

    expect(screen.getByText('Phone calls')).toBeVisible();
  });
});

describe('Fix', () => {
  it.each([
    ['Full-screen alerts', 'fullScreenIntent'],
    ['Display over other apps', 'overlay'],
    ['Alarms and reminders', 'exactAlarms'],
    ['Battery', 'batteryExemption'],
    ['Background battery use', 'backgroundUsage'],
    ['Pause app if unused', 'hibernationExemption'],
    ['Do Not Disturb', 'audibleAlarms'],
    ['Screen lock', 'screenLock'],
  ] as const)('for "%s" opens the %s page', async (title, requirement) => {
    const { phone } = await openChecklistWithout(requirement);

    await pressButton(`Fix: ${title}`);

    expect(phone.systemSettings.openedPages).toEqual([requirement]);
  });

  it('updates the row after a granted prompt', async () => {
    await openChecklistWithout('notifications');

    await pressButton('Fix: Notifications');

    expect(screen.getByText('All set')).toBeVisible();
  });

  it('updates the row on return from the system page', async () => {
    const app = await openChecklistWithout('batteryExemption');
    await pressButton('Fix: Battery');

    app.phone.systemSettings.setRequirement('batteryExemption', true);
    await app.runAction(() => app.phone.launchApp());

    expect(await screen.findByText('All set')).toBeVisible();
  });

  it('leads to exact alarms before the battery exemption', async () => {
    const { phone } = await openChecklistWithout(
      'batteryExemption',
      'exactAlarms',
    );

    await pressButton('Fix: Battery');
    await pressButton('Open settings');

    expect(phone.systemSettings.openedPages).toEqual(['exactAlarms']);
  });

  it('reports a page that does not open', async () => {
    const { phone } = await openChecklistWithout('batteryExemption');
    phone.systemSettings.behavior = 'fail';

    await pressButton('Fix: Battery');

    expect(screen.getByText(/That page did not open/)).toBeOnTheScreen();
  });
});

describe('reading the system status', () => {
  function openWithBehavior(behavior: 'fail' | 'hang') {
    return openChecklist({
      setUp(phone) {
        phone.systemSettings.behavior = behavior;
      },
    });
  }

  it('shows a loading indicator until the read ends', async () => {
    await openWithBehavior('hang');

    expect(screen.getByLabelText('Checking your phone')).toBeVisible();
  });

  it('shows an error after the read times out', async () => {
    const app = await openWithBehavior('hang');

    await app.advanceTimeMs(STATUS_TIMEOUT_MS);

    expect(screen.getByText('Could not check your phone')).toBeVisible();
  });

  it('recovers from a failed read on "Try again"', async () => {
    const { phone } = await openWithBehavior('fail');
    phone.systemSettings.behavior = 'succeed';

    await pressButton('Try again');

    expect(screen.getByText('All set')).toBeVisible();
  });

  it('ignores the timeout of a read that a later one replaced', async () => {
    const app = await openWithBehavior('hang');
    app.phone.systemSettings.behavior = 'succeed';
    await app.runAction(() => app.phone.leaveApp());
    await app.runAction(() => app.phone.launchApp());

    await app.advanceTimeMs(STATUS_TIMEOUT_MS);

    expect(screen.getByText('All set')).toBeVisible();
  });

  it('reads again when the screen regains focus', async () => {
    const { phone } = await openChecklist();
    await pressButton(/Lock before power-off/);
    phone.systemSettings.setRequirement('overlay', false);

    await pressButton('Back');

    expect(screen.getByText('1 thing to fix')).toBeVisible();
  });
});
