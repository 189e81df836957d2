import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  listFiles,
  MAIN_MANIFEST_PATH,
  readKotlinSources,
  readXmlElements,
  RESOURCE_DIRECTORY,
} from './project';

// Both capture the type and the name, and skip the platform's own resources.
const XML_REFERENCE_PATTERN = /@(\w+)\/(\w+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<!\.)\bR\.(\w+)\.(\w+)/g;

/** Returns the resources that a file defines, each as `type/name`. */
function listDefinitions(filePath: string): string[] {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  const elements = filePath.endsWith('.xml') ? readXmlElements(filePath) : [];
  if (resourceType === 'values') {
    return elements.map(
      ({ tagName, attributes }) => `${tagName}/${attributes.name}`,
    );
  }
  const viewIds = elements
    .map(({ attributes }) => attributes['android:id'] ?? '')
    .filter(id => id.startsWith('@+'))
    .map(id => id.replace('@+', ''));
  return [`${resourceType}/${path.parse(filePath).name}`, ...viewIds];
}

function listReferences(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(
    ([, type, name]) => `${type}/${name}`,
  );
}

/** Every XML file is well formed, and every resource that XML or Kotlin names exists. */
export function checkResources(): string[] {
  const resourcePaths = listFiles(RESOURCE_DIRECTORY);
  const definitions = new Set(resourcePaths.flatMap(listDefinitions));
  const xmlSources = [MAIN_MANIFEST_PATH, ...resourcePaths]
    .filter(filePath => filePath.endsWith('.xml'))
    .map(filePath => readFileSync(filePath, 'utf8'));
  const references = new Set([
    ...xmlSources.flatMap(source =>
      listReferences(source, XML_REFERENCE_PATTERN),
    ),
    ...readKotlinSources().flatMap(source =>
      listReferences(source, KOTLIN_REFERENCE_PATTERN),
    ),
  ]);
  return [...references]
    .filter(reference => !definitions.has(reference))
    .map(reference => `Resource ${reference} is referenced but not defined`);
}
