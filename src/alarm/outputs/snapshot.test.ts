import { startApp } from '../../../dev/testing/TestApp';

describe('notification while Armed', () => {
  it('warns against moving the phone without a contact', async () => {
    const app = await startApp();
    await app.armPhone();
    expect(app.phone.alarmService.notification.body).toBe(
      'Don’t move this phone. It will ring.',
    );
  });

  it("shows the owner's number in its title", async () => {
    const app = await startApp();
    app.stores.ownerContact.saveChanges({ phone: '+919876543210' });
    await app.armPhone();
    expect(app.phone.alarmService.notification.title).toContain(
      '+91 98765 43210',
    );
  });

  it("shows the owner's message as typed", async () => {
    const app = await startApp();
    app.stores.ownerContact.saveChanges({ message: '{{name}} $t(x) <b>' });
    await app.armPhone();
    expect(app.phone.alarmService.notification.body).toContain(
      '{{name}} $t(x) <b>',
    );
  });

  it('reports Do Not Disturb that starts after arming', async () => {
    const app = await startApp();
    await app.armPhone();
    app.phone.systemSettings.setRequirement('audibleAlarms', false);
    await app.advanceTimeMs(30_000);
    expect(app.phone.alarmService.notification.body).toContain(
      'Do Not Disturb',
    );
  });
});
