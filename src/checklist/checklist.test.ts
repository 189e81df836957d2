import { FakePhone } from '../../dev/fakes/FakePhone';
import type { SystemStatus } from '../platform/system';
import { buildChecklist, type ChecklistConditions } from './checklist';
import { getVendorSteps } from './vendorSteps';

function buildTestChecklist(
  status: Partial<SystemStatus>,
  conditions: Partial<ChecklistConditions> = {},
) {
  return buildChecklist(
    { ...new FakePhone().systemSettings.status, ...status },
    {
      usesIntruderPhoto: false,
      hasOwnerNumber: false,
      vendorSteps: [],
      ...conditions,
    },
  );
}

describe('buildChecklist', () => {
  it('has a row for every requirement that the platform reports', () => {
    const { rows } = buildTestChecklist(
      {},
      { usesIntruderPhoto: true, hasOwnerNumber: true },
    );

    const expectedIds = Object.keys(new FakePhone().systemSettings.status);
    expect(rows.map(row => row.id).sort()).toEqual(expectedIds.sort());
  });

  it('counts the unmet requirements', () => {
    expect(
      buildTestChecklist({ overlay: false, screenLock: false }).fixCount,
    ).toBe(2);
  });

  it('lists the essential rows first', () => {
    const { rows } = buildTestChecklist(
      {},
      { hasOwnerNumber: true, vendorSteps: getVendorSteps('xiaomi', []) },
    );

    expect(rows.findLastIndex(row => row.isEssential)).toBeLessThan(
      rows.findIndex(row => !row.isEssential),
    );
  });

  it('lists exact alarms before the battery exemption', () => {
    const rowIds = buildTestChecklist({}).rows.map(row => row.id);

    expect(rowIds.indexOf('exactAlarms')).toBeLessThan(
      rowIds.indexOf('batteryExemption'),
    );
  });

  it.each([
    [0, false],
    [1, true],
  ])(
    'counts %i fixes for a denied camera when usesIntruderPhoto is %s',
    (expectedCount, usesIntruderPhoto) => {
      expect(
        buildTestChecklist({ camera: false }, { usesIntruderPhoto }).fixCount,
      ).toBe(expectedCount);
    },
  );

  it.each([
    [0, false],
    [1, true],
  ])(
    'counts %i fixes for denied calls when hasOwnerNumber is %s',
    (expectedCount, hasOwnerNumber) => {
      expect(
        buildTestChecklist({ phoneCalls: false }, { hasOwnerNumber }).fixCount,
      ).toBe(expectedCount);
    },
  );

  it('counts partly confirmed vendor steps as one fix', () => {
    const vendorSteps = getVendorSteps('xiaomi', ['autostart']);

    expect(buildTestChecklist({}, { vendorSteps }).fixCount).toBe(1);
  });

  it('reports a muted siren when Do Not Disturb excludes alarms', () => {
    expect(buildTestChecklist({ audibleAlarms: false }).isSirenMuted).toBe(
      true,
    );
  });

  it.each([
    [false, { overlay: false }],
    [false, { notifications: false, fullScreenIntent: false }],
    [true, { overlay: false, fullScreenIntent: false }],
    [true, { overlay: false, notifications: false }],
  ])('sets isPinScreenBlocked to %s for %j', (isBlocked, status) => {
    expect(buildTestChecklist(status).isPinScreenBlocked).toBe(isBlocked);
  });

  it.each([
    [true, []],
    [false, ['lockScreenWindows']],
  ])(
    'sets isPinScreenBlocked to %s on Xiaomi with confirmed steps %j',
    (isBlocked, confirmedStepIds) => {
      const vendorSteps = getVendorSteps('xiaomi', confirmedStepIds);

      expect(buildTestChecklist({}, { vendorSteps }).isPinScreenBlocked).toBe(
        isBlocked,
      );
    },
  );
});
