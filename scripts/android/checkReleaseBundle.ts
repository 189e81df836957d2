import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { BUNDLE_PATH, runReactNativeCli } from './project';

const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const FORBIDDEN_DIRECTORIES = ['dev/', 'node_modules/react-native-web/'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** The release bundle builds, compiles to Hermes bytecode and holds no preview code. */
export function checkReleaseBundle(): string[] {
  runReactNativeCli([
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
  ]);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-w', '-O', '-emit-binary', `-out=${BUNDLE_PATH}.hbc`, BUNDLE_PATH],
  );

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(SOURCE_MAP_PATH, 'utf8'),
  );
  return sourceMap.sources
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath =>
      FORBIDDEN_DIRECTORIES.some(directory =>
        sourcePath.startsWith(path.normalize(directory)),
      ),
    )
    .map(sourcePath => `The release bundle contains ${sourcePath}`);
}
