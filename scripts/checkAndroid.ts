import { mkdirSync, rmSync } from 'node:fs';
import { checkAutolinking } from './android/checkAutolinking';
import { checkLaunch } from './android/checkLaunch';
import { checkManifest } from './android/checkManifest';
import { checkNativeModules } from './android/checkNativeModules';
import { checkReleaseBundle } from './android/checkReleaseBundle';
import { checkResources } from './android/checkResources';
import { OUTPUT_DIRECTORY } from './android/project';

/** What Node can verify without the Android SDK. Each check returns its problems. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  manifest: checkManifest,
  resources: checkResources,
  autolinking: checkAutolinking,
  'native modules': checkNativeModules,
  'release bundle': checkReleaseBundle,
  // Runs the bundle that the previous check built.
  launch: checkLaunch,
};

async function runChecks(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  for (const [checkName, runCheck] of Object.entries(CHECKS)) {
    const problems = await runCheck();
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
    for (const problem of problems) {
      console.log(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}

runChecks();
