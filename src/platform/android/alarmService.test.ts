import { ListenerSet } from '../../../dev/fakes/ListenerSet';
import type { AlarmSnapshot } from '../alarmService';
import { createAndroidAlarmService } from './alarmService';
import type { Spec } from './specs/NativeAlarmService';

const SNAPSHOT = { state: 'Disarmed' } as AlarmSnapshot;
const SNAPSHOT_JSON = '{"state":"Disarmed"}';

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

it.each([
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

it('acknowledges no wakeup before one is delivered', () => {
  const { service, nativeModule } = createFixture();
  service.applySnapshot(SNAPSHOT);
  expect(nativeModule.applySnapshot).toHaveBeenCalledWith(SNAPSHOT_JSON, 0);
});

it('acknowledges a wakeup with the snapshot that its listener applies', () => {
  const { service, nativeModule, wakeups } = createFixture();
  service.subscribeToWakeups(() => service.applySnapshot(SNAPSHOT));
  wakeups.emitValue(3);
  expect(nativeModule.applySnapshot).toHaveBeenCalledWith(SNAPSHOT_JSON, 3);
});
