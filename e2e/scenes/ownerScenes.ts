import { addSampleContact, addSampleTheftKit } from '../../dev/sampleData';
import type { SceneApp } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

async function fillContact(app: SceneApp, phone: string): Promise<void> {
  await app.pressControl('contact.title');
  await app.typeText('contact.name', 'Asha Rao');
  await app.typeText('contact.phone', phone);
  await app.typeText('contact.message', 'My brother will answer. Thank you!');
}

function openTheftKit(app: SceneApp): Promise<void> {
  return app.pressControl('theftKit.title');
}

async function openBill(app: SceneApp): Promise<void> {
  await openTheftKit(app);
  await app.pressControl('theftKit.bill.view');
}

export const ownerScenes: Scene[] = [
  { name: 'contact-empty', runSteps: app => app.pressControl('contact.title') },
  { name: 'contact-filled', runSteps: app => fillContact(app, '098765 43210') },
  {
    name: 'contact-lock-screen',
    async runSteps(app) {
      await fillContact(app, '+91 98765-43210');
      await app.pressControl('contact.preview.lockScreen');
      await app.pressControl('common.save');
    },
  },
  {
    name: 'contact-errors',
    async runSteps(app) {
      await fillContact(app, '98765');
      await app.typeText(
        'contact.name',
        'Annapurna Venkatanarasimha Subrahmanyam Reddy',
      );
    },
  },
  {
    name: 'contact-unknown-number',
    async runSteps(app) {
      await fillContact(app, '98765 4321');
      await app.pressControl('common.save');
    },
  },
  {
    name: 'contact-discard',
    async runSteps(app) {
      await fillContact(app, '');
      await app.pressControl('common.back');
    },
  },
  {
    name: 'contact-calls-denied',
    setUp: addSampleContact,
    async runSteps(app) {
      app.phone.systemSettings.setRequirement('phoneCalls', false);
      await app.pressControl('contact.title');
    },
  },
  { name: 'kit-empty', runSteps: openTheftKit },
  {
    name: 'kit-unsent',
    async runSteps(app) {
      await openTheftKit(app);
      await app.typeText('theftKit.imei.imei1', '49-015420-323751-8');
      await app.pressControl('theftKit.bill.pick');
      await app.pressControl('theftKit.steps.enableRemoteLock.title');
    },
  },
  {
    name: 'kit-errors',
    async runSteps(app) {
      await openTheftKit(app);
      await app.typeText('theftKit.imei.imei1', '490154203237519');
      await app.typeText('theftKit.imei.imei2', '35693803564380');
    },
  },
  {
    name: 'kit-pasted-pair',
    setUp: addSampleContact,
    async runSteps(app) {
      await openTheftKit(app);
      await app.typeText(
        'theftKit.imei.imei1',
        'IMEI1: 490154203237518 IMEI2: 000000000000000',
      );
    },
  },
  {
    name: 'kit-camera-denied',
    async runSteps(app) {
      app.phone.systemSettings.setRequirement('camera', false);
      app.phone.systemSettings.promptResults.camera = 'blocked';
      await openTheftKit(app);
      await app.pressControl('theftKit.bill.capture');
    },
  },
  {
    name: 'kit-disk-full',
    async runSteps(app) {
      app.phone.fileStorage.isDiskFull = true;
      await openTheftKit(app);
      await app.pressControl('theftKit.bill.pick');
    },
  },
  { name: 'bill', setUp: addSampleTheftKit, runSteps: openBill },
  {
    name: 'bill-replace',
    setUp: addSampleTheftKit,
    async runSteps(app) {
      await openBill(app);
      await app.pressControl('theftKit.bill.replace');
    },
  },
  {
    name: 'bill-missing',
    setUp: addSampleTheftKit,
    async runSteps(app) {
      app.phone.fileStorage.files = {};
      await openBill(app);
    },
  },
];
