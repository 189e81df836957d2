import { SAMPLE_RULES } from '../../dev/sampleData';
import { MAX_RULE_COUNT } from '../../src/alarm/schedule/scheduleEditing';
import { toggleWeekday } from '../../src/alarm/schedule/weekdays';
import { createDateFormatter } from '../../src/i18n/dateFormatter';
import type { SceneApp } from '../scenePage/SceneApp';
import type { Scene } from './Scene';

const [NIGHT_RULE] = SAMPLE_RULES;
const MONDAY = 1;

function openSchedule(app: SceneApp): Promise<void> {
  return app.pressControl('schedule.title');
}

async function openLockedSchedule(app: SceneApp): Promise<void> {
  await app.pressControl('pro.title');
  await app.pressControl('pro.features.schedule.description');
}

async function openNightRule(app: SceneApp): Promise<void> {
  await openSchedule(app);
  await app.pressControl('schedule.chargingOnly');
}

async function pickStartHour(app: SceneApp, hour: string): Promise<void> {
  await openSchedule(app);
  await app.pressControl('schedule.addRule');
  await app.pressControl('schedule.startTime');
  await app.typeText({ text: 'Hour' }, hour);
  await app.pressControl('common.ok');
}

export const scheduleScenes: Scene[] = [
  { name: 'empty', isPro: true, runSteps: openSchedule },
  { name: 'rules', isPro: true, rules: SAMPLE_RULES, runSteps: openSchedule },
  {
    name: 'all-off',
    isPro: true,
    rules: [{ ...NIGHT_RULE, enabled: false }],
    runSteps: openSchedule,
  },
  {
    name: 'waiting-for-charger',
    isPro: true,
    rules: [{ ...NIGHT_RULE, start: '09:00', end: '17:00' }],
    setUp: phone => phone.deviceMonitor.setPluggedIn(false),
    runSteps: openSchedule,
  },
  {
    name: 'no-permission',
    isPro: true,
    rules: SAMPLE_RULES,
    setUp: phone => phone.systemSettings.setRequirement('exactAlarms', false),
    runSteps: openSchedule,
  },
  { name: 'locked-empty', runSteps: openLockedSchedule },
  { name: 'locked-rules', rules: SAMPLE_RULES, runSteps: openLockedSchedule },
  {
    name: 'rule-limit',
    isPro: true,
    rules: Array.from({ length: MAX_RULE_COUNT }, (_, index) => ({
      ...NIGHT_RULE,
      id: String(index),
    })),
    runSteps: openSchedule,
  },
  {
    name: 'editor-switched-off',
    isPro: true,
    rules: [{ ...NIGHT_RULE, enabled: false }],
    runSteps: openNightRule,
  },
  { name: 'editor', isPro: true, rules: SAMPLE_RULES, runSteps: openNightRule },
  {
    name: 'editor-inside-range',
    isPro: true,
    runSteps: app => pickStartHour(app, '09'),
  },
  {
    name: 'editor-equal-times',
    isPro: true,
    runSteps: app => pickStartHour(app, '06'),
  },
  {
    name: 'editor-no-days',
    isPro: true,
    rules: [{ ...NIGHT_RULE, days: toggleWeekday(0, MONDAY) }],
    async runSteps(app) {
      const { formatWeekday } = createDateFormatter(
        app.services.i18n.language,
        app.phone,
      );
      await openNightRule(app);
      await app.pressControl({ text: formatWeekday(MONDAY, 'long') });
    },
  },
  {
    name: 'editor-delete',
    isPro: true,
    rules: SAMPLE_RULES,
    async runSteps(app) {
      await openNightRule(app);
      await app.pressControl('schedule.deleteRule');
    },
  },
];
