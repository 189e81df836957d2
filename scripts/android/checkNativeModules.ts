import { readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  listFiles,
  KOTLIN_DIRECTORY,
  OUTPUT_DIRECTORY,
  readKotlinSources,
  runReactNativeCli,
} from './project';

// Unlike Gradle, the CLI ignores codegenConfig.android.javaPackageName.
const GENERATED_SPEC_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const PACKAGE_PATH = `${KOTLIN_DIRECTORY}/app/stayput/StayPutPackage.kt`;
const ABSTRACT_METHOD_PATTERN = /public abstract [^(\n]+ (\w+)\(/g;

function checkModule(specName: string, kotlinSources: string[]): string[] {
  const moduleSource = kotlinSources.find(source =>
    source.includes(` ${specName}(`),
  );
  if (moduleSource === undefined) {
    return [`No Kotlin class extends ${specName}`];
  }
  if (!readFileSync(PACKAGE_PATH, 'utf8').includes(`${specName}.NAME`)) {
    return [`StayPutPackage does not register ${specName}`];
  }
  const specSource = readFileSync(
    `${GENERATED_SPEC_DIRECTORY}/${specName}.java`,
    'utf8',
  );
  return [...specSource.matchAll(ABSTRACT_METHOD_PATTERN)]
    .map(([, methodName]) => methodName)
    .filter(methodName => !moduleSource.includes(`override fun ${methodName}(`))
    .map(methodName => `${specName}.${methodName} has no Kotlin override`);
}

/** Codegen succeeds, and a registered Kotlin class overrides every method of each spec. */
export function checkNativeModules(): string[] {
  runReactNativeCli([
    'codegen',
    '--platform=android',
    `--outputPath=${OUTPUT_DIRECTORY}`,
  ]);
  const kotlinSources = readKotlinSources();
  return listFiles(codegenConfig.jsSrcsDir).flatMap(specPath =>
    checkModule(`${path.parse(specPath).name}Spec`, kotlinSources),
  );
}
