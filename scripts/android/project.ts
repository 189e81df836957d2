import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

// Relative to the project root, which is the working directory of an npm script.
export const OUTPUT_DIRECTORY = 'build/android-check';
export const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
export const KOTLIN_DIRECTORY = 'android/app/src/main/java';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

interface XmlElement {
  tagName: string;
  attributes: Record<string, string>;
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function readKotlinSources(): string[] {
  return listFiles(KOTLIN_DIRECTORY).map(filePath =>
    readFileSync(filePath, 'utf8'),
  );
}

/** Returns every element of the file as a flat list. Throws for malformed XML. */
export function readXmlElements(filePath: string): XmlElement[] {
  const elements: XmlElement[] = [];
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    updateTag: (tagName, _tagPath, attributes) => {
      elements.push({ tagName, attributes: { ...attributes } });
      return true;
    },
  });
  parser.parse(readFileSync(filePath, 'utf8'), true);
  return elements;
}

/** Returns the standard output of a React Native CLI command. Throws when it fails. */
export function runReactNativeCli(commandArguments: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...commandArguments],
    { encoding: 'utf8', stdio: 'pipe' },
  );
}
