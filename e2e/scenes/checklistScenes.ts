import { addSampleContact } from '../../dev/sampleData';
import {
  revokeRequirements,
  setVendor,
} from '../../dev/testing/checklistSetUp';
import type { SystemRequirement } from '../../src/platform/system';
import type { SceneApp } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

export const FRESH_INSTALL_FIXES: SystemRequirement[] = [
  'notifications',
  'fullScreenIntent',
  'overlay',
  'exactAlarms',
  'batteryExemption',
  'hibernationExemption',
];

function openChecklist(app: SceneApp): Promise<void> {
  return app.pressControl('checklist.title');
}

function fixBattery(app: SceneApp): Promise<void> {
  const title = app.services.i18n.t('checklist.rows.batteryExemption.title');
  return app.pressControl('checklist.fixRow', { title });
}

async function openVendorGuide(app: SceneApp): Promise<void> {
  await openChecklist(app);
  await app.pressControl('common.fix');
}

async function openPowerOffGuide(app: SceneApp): Promise<void> {
  await openChecklist(app);
  await app.pressControl('powerOffGuide.link');
}

export const checklistScenes: Scene[] = [
  {
    name: 'two-fixes',
    setUp: revokeRequirements(['batteryExemption', 'fullScreenIntent']),
    runSteps: openChecklist,
  },
  {
    name: 'fresh-install',
    setUp: revokeRequirements(FRESH_INSTALL_FIXES),
    runSteps: openChecklist,
  },
  {
    name: 'all-rows-met',
    isPro: true,
    settings: { intruderPhoto: true },
    setUp: setVendor('samsung', ['unrestrictedBattery', 'sleepingApps']),
    async runSteps(app) {
      addSampleContact(app.phone, app.stores);
      await openChecklist(app);
      await app.pressControl('checklist.ready');
    },
  },
  { name: 'all-set', runSteps: openChecklist },
  {
    name: 'exact-alarms-first',
    setUp: revokeRequirements(['exactAlarms', 'batteryExemption']),
    async runSteps(app) {
      await openChecklist(app);
      await fixBattery(app);
    },
  },
  {
    name: 'page-error',
    setUp: revokeRequirements(['batteryExemption']),
    async runSteps(app) {
      await openChecklist(app);
      app.phone.systemSettings.behavior = 'fail';
      await fixBattery(app);
    },
  },
  {
    name: 'loading',
    setUp(phone) {
      phone.systemSettings.behavior = 'hang';
    },
    runSteps: openChecklist,
  },
  {
    name: 'load-error',
    setUp(phone) {
      phone.systemSettings.behavior = 'fail';
    },
    runSteps: openChecklist,
  },
  {
    name: 'vendor-xiaomi',
    setUp: setVendor('Xiaomi', ['autostart']),
    runSteps: openVendorGuide,
  },
  {
    name: 'vendor-realme',
    setUp: setVendor('realme'),
    runSteps: openVendorGuide,
  },
  {
    name: 'vendor-complete',
    setUp: setVendor('samsung', ['sleepingApps']),
    async runSteps(app) {
      await openVendorGuide(app);
      await app.pressControl('vendorGuide.done');
    },
  },
  {
    name: 'power-off',
    setUp: setVendor('OnePlus'),
    runSteps: openPowerOffGuide,
  },
  {
    name: 'power-off-unavailable',
    setUp: revokeRequirements(['screenLock']),
    runSteps: openPowerOffGuide,
  },
];
