import { existsSync } from 'node:fs';
import {
  KOTLIN_DIRECTORY,
  MAIN_MANIFEST_PATH,
  readXmlElements,
} from './project';

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';

function hasKotlinFile(relativeClassName: string): boolean {
  const classPath = `app.stayput${relativeClassName}`.replaceAll('.', '/');
  return existsSync(`${KOTLIN_DIRECTORY}/${classPath}.kt`);
}

/** Every app class in the manifest exists, and the release manifest removes INTERNET. */
export function checkManifest(): string[] {
  const problems = readXmlElements(MAIN_MANIFEST_PATH)
    .map(({ attributes }) => attributes['android:name'] ?? '')
    .filter(name => name.startsWith('.') && !hasKotlinFile(name))
    .map(name => `Class ${name} has no Kotlin file`);

  const removesInternet = readXmlElements(RELEASE_MANIFEST_PATH).some(
    ({ attributes }) =>
      attributes['android:name'] === 'android.permission.INTERNET' &&
      attributes['tools:node'] === 'remove',
  );
  if (!removesInternet) {
    problems.push(`${RELEASE_MANIFEST_PATH} does not remove INTERNET`);
  }
  return problems;
}
