import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { runReactNativeCli } from './project';

interface CliConfig {
  dependencies: Partial<
    Record<string, { platforms: { android: object | null } }>
  >;
}

/** Every dependency that has an Android project is linked. */
export function checkAutolinking(): string[] {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  return Object.keys(dependencies)
    .filter(name => existsSync(`node_modules/${name}/android`))
    .filter(name => !config.dependencies[name]?.platforms.android)
    .map(name => `Dependency ${name} is not linked`);
}
