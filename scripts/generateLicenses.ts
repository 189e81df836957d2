import { readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';
import type { LicenseNotice } from '../src/assets/LicenseNotice';
import { readNoticeText, readPackageNotice } from './licenses/packageNotice';

const OUTPUT_PATH = 'src/assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/**
 * The source map names the packages that ship; the lock file also lists React
 * Native's build tools. A direct dependency may ship native code only.
 */
function listPackageDirectories(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const bundledDirectories = sourceMap.sources.flatMap(
    sourcePath =>
      PACKAGE_DIRECTORY_PATTERN.exec(sourcePath.replaceAll('\\', '/'))?.[0] ??
      [],
  );
  const directDirectories = Object.keys(dependencies).map(
    name => `node_modules/${name}`,
  );
  return [...new Set(bundledDirectories), ...directDirectories];
}

function readLibraryNotices(sourceMapPath: string): LicenseNotice[] {
  const notices = listPackageDirectories(sourceMapPath).map(readPackageNotice);
  const noticesByName = new Map(notices.map(notice => [notice.name, notice]));
  return [...noticesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

const sourceMapArgument = process.argv[2];
if (sourceMapArgument === undefined) {
  throw new Error('Usage: generateLicenses.ts <release_source_map_path>');
}

const fonts: LicenseNotice[] = [
  {
    name: 'Poppins, Noto Sans',
    license: 'OFL-1.1',
    text: readNoticeText('android/app/src/main/assets/fonts/OFL.txt'),
  },
  {
    name: 'Font Awesome Free',
    license: 'OFL-1.1',
    // From @fortawesome/fontawesome-free 6.7.2: the icon package omits the font's license.
    text: readNoticeText('scripts/licenses/font-awesome.txt'),
  },
];
const libraries: LicenseNotice[] = [
  ...readLibraryNotices(sourceMapArgument),
  {
    // The Apache-licensed Maven dependencies that the Gradle files name directly.
    name: 'AndroidX, Kotlin, Material Components, OkHttp, Okio, Guava, EventBus, Commons Lang, Time4A',
    license: 'Apache-2.0',
    text: readNoticeText('node_modules/libphonenumber-js/LICENSE.Apache'),
  },
];

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ fonts, libraries }, null, 2)}\n`,
);
console.log(
  `Wrote ${fonts.length + libraries.length} notices to ${OUTPUT_PATH}`,
);
