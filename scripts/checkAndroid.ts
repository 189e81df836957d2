import { mkdirSync, rmSync } from 'node:fs';
import { checkAutolinking } from './android/checkAutolinking';
import { checkManifest } from './android/checkManifest';
import { checkNativeModules } from './android/checkNativeModules';
import { checkReleaseBundle } from './android/checkReleaseBundle';
import { checkResources } from './android/checkResources';
import { OUTPUT_DIRECTORY } from './android/project';

/** What Node can verify without the Android SDK. Each check returns its problems. */
const CHECKS: Record<string, () => string[]> = {
  manifest: checkManifest,
  resources: checkResources,
  autolinking: checkAutolinking,
  'native modules': checkNativeModules,
  'release bundle': checkReleaseBundle,
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [checkName, runCheck] of Object.entries(CHECKS)) {
  const problems = runCheck();
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
