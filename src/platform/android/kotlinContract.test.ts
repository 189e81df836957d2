import { readFileSync } from 'node:fs';
import { startApp } from '../../../dev/testing/TestApp';
import { ALARM_SCREEN_NATIVE_ID } from '../alarmService';

// Codegen checks neither of these, and Kotlin reports no error for a mismatch.

const JSON_KEY_PATTERN = /json\.opt\w+\("(\w+)"/g;

function readKotlinSource(filePath: string) {
  return readFileSync(
    `android/app/src/main/java/app/stayput/${filePath}`,
    'utf8',
  );
}

it('AlarmSnapshotStore.kt reads exactly the keys that the engine sends', async () => {
  const { snapshot } = (await startApp()).phone.alarmService;
  const source = readKotlinSource('alarm/AlarmSnapshotStore.kt');

  const kotlinKeys = [...source.matchAll(JSON_KEY_PATTERN)].map(
    ([, key]) => key,
  );

  expect(kotlinKeys.sort()).toEqual(
    Object.keys({ ...snapshot, ...snapshot.text }).sort(),
  );
});

it("MainActivity.kt waits for the alarm screen's nativeID", () => {
  expect(readKotlinSource('MainActivity.kt')).toContain(
    `ALARM_SCREEN_NATIVE_ID = "${ALARM_SCREEN_NATIVE_ID}"`,
  );
});
