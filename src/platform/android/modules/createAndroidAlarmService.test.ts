import { ListenerSet } from '../../../../dev/fakes/ListenerSet';
import type { AlarmSnapshot } from '../../AlarmService';
import type { Spec } from '../specs/NativeAlarmService';
import { createAndroidAlarmService } from './createAndroidAlarmService';

const snapshot = { state: 'Disarmed' } as AlarmSnapshot;
const snapshotJson = '{"state":"Disarmed"}';

function createFixture() {
  const wakeups = new ListenerSet<number>();
  const nativeModule = {
    applySnapshot: jest.fn(),
    takeArmRequestAgeMs: jest.fn(),
    startObserving: jest.fn(),
    onWakeup: (listener: (wakeupId: number) => void) => ({
      remove: wakeups.addListener(listener),
    }),
  };
  const service = createAndroidAlarmService(nativeModule as unknown as Spec);
  return { service, nativeModule, wakeups };
}

test.each([
  { ageMs: null, expected: false },
  { ageMs: 0, expected: true },
  { ageMs: 30_000, expected: true },
  { ageMs: 30_001, expected: false },
])(
  'takeArmRequest returns $expected when the request age is $ageMs',
  ({ ageMs, expected }) => {
    const { service, nativeModule } = createFixture();
    nativeModule.takeArmRequestAgeMs.mockReturnValue(ageMs);
    expect(service.takeArmRequest()).toBe(expected);
  },
);

test('acknowledges no wakeup before one is delivered', () => {
  const { service, nativeModule } = createFixture();
  service.applySnapshot(snapshot);
  expect(nativeModule.applySnapshot).toHaveBeenCalledWith(snapshotJson, 0);
});

test('acknowledges a wakeup with the snapshot that its listener applies', () => {
  const { service, nativeModule, wakeups } = createFixture();
  service.subscribeToWakeups(() => service.applySnapshot(snapshot));
  wakeups.emitValue(3);
  expect(nativeModule.applySnapshot).toHaveBeenCalledWith(snapshotJson, 3);
});
