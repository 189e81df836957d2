import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LicenseNotice } from '../../src/assets/LicenseNotice';

const META_COPYRIGHT_HOLDER = 'Meta Platforms, Inc. and affiliates.';

/** For MIT packages published without a license file, from their repository or author field. */
const COPYRIGHT_HOLDERS: Record<string, string | undefined> = {
  '@react-native-community/slider': '2019 callstack',
  '@react-native/assets-registry': META_COPYRIGHT_HOLDER,
  '@react-native/js-polyfills': META_COPYRIGHT_HOLDER,
  '@react-native/normalize-colors': META_COPYRIGHT_HOLDER,
  '@react-native/virtualized-lists': META_COPYRIGHT_HOLDER,
  'fast-base64-decode': 'Linus Unnebäck',
  'metro-runtime': META_COPYRIGHT_HOLDER,
  'react-native-mmkv': '2024 Marc Rousavy',
  'react-native-nitro-image': '2025 Marc Rousavy',
  'react-native-nitro-modules': 'Marc Rousavy',
  'react-native-tts': '2016 Anton Krasovsky',
  'react-native-vision-camera': '2025 Marc Rousavy',
};

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to a phone's width. */
export function readNoticeText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n|\n(?=Copyright [(©\d])/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .filter(paragraph => paragraph !== '')
    .join('\n\n');
}

function createMitText(packageName: string): string {
  const holder = COPYRIGHT_HOLDERS[packageName];
  if (holder === undefined) {
    throw new Error(
      `Package ${packageName} has no license file and no COPYRIGHT_HOLDERS entry`,
    );
  }
  return readNoticeText('node_modules/react-native/LICENSE').replace(
    /^Copyright .*$/m,
    `Copyright (c) ${holder}`,
  );
}

export function readPackageNotice(packageDirectory: string): LicenseNotice {
  const { name, license, licenses } = JSON.parse(
    readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'),
  );
  const texts = readdirSync(packageDirectory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .map(fileName => readNoticeText(path.join(packageDirectory, fileName)));
  return {
    name,
    // base-64 uses the deprecated `licenses` array.
    license: license ?? licenses[0].type,
    text: texts.length > 0 ? texts.join('\n\n') : createMitText(name),
  };
}
