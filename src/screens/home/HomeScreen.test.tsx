import { screen } from '@testing-library/react-native';
import {
  addSampleContact,
  addSampleTheftKit,
  SAMPLE_RULES,
} from '../../../dev/sampleData';
import { revokeRequirements } from '../../../dev/testing/checklistSetUp';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import { WRONG_PIN } from '../../../dev/testPins';
import type { SystemRequirement } from '../../platform/system';

const MUTED_WARNING = 'Do Not Disturb would mute the siren.';

function renderWithout(...requirements: SystemRequirement[]): Promise<TestApp> {
  return renderApp({ setUp: revokeRequirements(requirements) });
}

describe('warnings', () => {
  it('says before arming that Do Not Disturb would mute the siren', async () => {
    await renderWithout('audibleAlarms');

    expect(screen.getByRole('button', { name: MUTED_WARNING })).toBeVisible();
  });

  it('warns in advance when Do Not Disturb is off but excludes alarms', async () => {
    await renderApp({
      setUp: ({ systemSettings }) =>
        (systemSettings.doesPolicyExcludeAlarms = true),
    });

    expect(screen.getByRole('button', { name: MUTED_WARNING })).toBeVisible();
  });

  it('counts the checklist rows to fix in the banner and in the link', async () => {
    await renderWithout('notifications', 'batteryExemption');

    expect(
      screen.getAllByRole('button', { name: '2 things to fix' }),
    ).toHaveLength(2);
  });

  it('removes the warning when the owner returns with the setting fixed', async () => {
    const app = await renderWithout('audibleAlarms');
    await app.runAction(() => app.phone.leaveApp());

    app.phone.systemSettings.setRequirement('audibleAlarms', true);
    await app.runAction(() => app.phone.launchApp());

    expect(screen.queryByText(MUTED_WARNING)).toBeNull();
  });
});

describe('Arm', () => {
  it('asks for confirmation when Do Not Disturb was switched on with Home open', async () => {
    const app = await renderApp();
    await app.runAction(() =>
      app.phone.systemSettings.setRequirement('audibleAlarms', false),
    );

    await pressButton('Arm');

    expect(screen.getByText(MUTED_WARNING)).toBeVisible();
    expect(app.armState.state).toBe('Disarmed');
  });

  it('asks for confirmation when the PIN screen could not appear', async () => {
    await renderWithout('fullScreenIntent', 'overlay');

    await pressButton('Arm');

    expect(screen.getByText(/PIN screen may not appear/)).toBeVisible();
  });

  it('starts the countdown after "Arm anyway"', async () => {
    const app = await renderWithout('audibleAlarms');
    await pressButton('Arm');

    await pressButton('Arm anyway');

    expect(app.armState.state).toBe('Countdown');
  });

  it('closes the confirmation on Back', async () => {
    const app = await renderWithout('audibleAlarms');
    await pressButton('Arm');

    await app.runAction(() => app.phone.backButton.pressBack());

    expect(screen.getByRole('button', { name: 'Arm' })).toBeVisible();
  });

  it('starts the countdown when the system settings cannot be read', async () => {
    const app = await renderApp();
    app.phone.systemSettings.behavior = 'fail';

    await pressButton('Arm');

    expect(app.armState.state).toBe('Countdown');
  });

  it('explains that no trigger is usable', async () => {
    await renderApp({ triggers: { motion: false } });

    await pressButton('Arm');

    expect(screen.getByText(/None of the alarms/)).toBeVisible();
  });

  it('names why each trigger is unusable', async () => {
    await renderApp({ triggers: { motion: false } });
    await pressButton('Arm');
    expect(screen.getByText(/Charger: Not plugged in/)).toBeVisible();
  });

  it('offers to turn on Motion when no trigger is usable', async () => {
    const app = await renderApp({ triggers: { motion: false } });
    await pressButton('Arm');
    await pressButton('Turn on Motion');
    expect(app.stores.triggers.getState().motion).toBe(true);
  });

  it('dates a failure that happened hours earlier', async () => {
    const app = await renderApp({ triggers: { motion: false } });
    await app.runAction(() => {
      app.phone.leaveApp();
      app.phone.tapWidget();
    });
    await app.advanceTimeMs(3 * 3_600_000);
    await app.runAction(() => app.phone.launchApp());
    expect(
      screen.getByText(/January.* at 12:00.*could work at that time/s),
    ).toBeVisible();
  });

  it('asks for confirmation when storage is full', async () => {
    const app = await renderApp();
    app.phone.storage.failsWrites = true;
    await pressButton('Arm');
    expect(screen.getByText(/Storage is full/)).toBeVisible();
  });

  it('asks for confirmation while the keypad is locked', async () => {
    const app = await renderApp();
    await app.runAction(() =>
      Array(4).fill(WRONG_PIN).forEach(app.engine.submitPin),
    );
    await pressButton('Arm');
    expect(screen.getByText(/The keypad is locked/)).toBeVisible();
  });

  it('explains that Android refused the service', async () => {
    const app = await renderApp();
    app.phone.alarmService.refusesStart = true;

    await pressButton('Arm');

    expect(screen.getByText(/Android did not let StayPut run/)).toBeVisible();
  });
});

describe('schedule notice', () => {
  function renderWithRule(changes) {
    const rule = { ...SAMPLE_RULES[0], chargingOnly: false, ...changes };
    return renderApp({ isPro: true, rules: [rule] });
  }

  it.each([
    [{ start: '22:00' }, /^Arms itself today at 10:00\spm$/],
    [{ start: '00:00', end: '05:00' }, /^Arms itself tomorrow at 12:00\sam$/],
    [{ start: '22:00', chargingOnly: true }, /at 10:00\spm, if charging$/],
    [{ start: '11:00', chargingOnly: true }, /when you plug it in$/],
  ])('describes the rule %j at noon', async (changes, expected) => {
    await renderWithRule(changes);
    expect(screen.getByText(expected)).toBeVisible();
  });

  it('leaves out a rule that starts in more than 12 hours', async () => {
    await renderWithRule({ start: '00:01', end: '05:00' });
    expect(screen.queryByText(/Arms itself/)).toBeNull();
  });

  it('appears once the start is 12 hours away', async () => {
    const app = await renderWithRule({ start: '00:01', end: '05:00' });
    await app.advanceTimeMs(60_000);
    expect(screen.getByText(/Arms itself tomorrow/)).toBeVisible();
  });
});

describe('suggestion', () => {
  function renderAfterArming(...addSamples) {
    return renderApp({
      setUp(phone, stores) {
        stores.armingSummary.saveChanges({ hasCompletedArming: true });
        addSamples.forEach(addSample => addSample(phone, stores));
      },
    });
  }

  it('is absent before the first arming', async () => {
    await renderApp();
    expect(screen.queryByText('Let a finder call you')).toBeNull();
  });

  it('opens the owner contact first', async () => {
    await renderAfterArming();
    await pressButton(/Let a finder call you/);
    expect(
      screen.getByRole('heading', { name: 'Owner contact' }),
    ).toBeVisible();
  });

  it('opens the theft kit once the contact is saved', async () => {
    await renderAfterArming(addSampleContact);
    await pressButton(/Be ready for a theft/);
    expect(screen.getByLabelText('IMEI 1')).toBeVisible();
  });

  it('is absent once both are saved', async () => {
    await renderAfterArming(addSampleContact, addSampleTheftKit);
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderAfterArming();
    await pressButton('Dismiss');
    await app.restartApp();
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });
});

describe('links', () => {
  it("shows the owner's number", async () => {
    await renderApp({ setUp: addSampleContact });

    expect(
      screen.getByRole('button', { name: 'Owner contact' }),
    ).toHaveTextContent(/\+91 98765 43210/);
  });

  it('shows the next start of the schedule', async () => {
    await renderApp({ isPro: true, rules: SAMPLE_RULES });

    expect(screen.getByRole('button', { name: 'Schedule' })).toHaveTextContent(
      /Next: Mon/,
    );
  });

  it('shows that the theft kit is complete', async () => {
    await renderApp({ setUp: addSampleTheftKit });

    expect(screen.getByRole('button', { name: 'Theft kit' })).toHaveTextContent(
      /Saved and sent/,
    );
  });
});
