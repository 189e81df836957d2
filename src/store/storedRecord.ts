import { z } from 'zod';
import { runIsolated } from '../async/runIsolated';
import type { PlatformServices } from '../platform/PlatformServices';

export type StoredFields = Record<PropertyKey, unknown>;

export type StorageServices = Pick<PlatformServices, 'storage' | 'errorLog'>;

export interface RecordDefinition<Schema extends z.ZodObject = z.ZodObject> {
  /** Every top-level field has a default. */
  schema: Schema;
  /** Item 0 converts version 1 to version 2, and so on. It receives unvalidated data. */
  migrations?: ((data: StoredFields) => StoredFields)[];
}

const envelopeSchema = z.object({
  version: z.int().positive(),
  data: z.record(z.string(), z.unknown()),
});

function getVersion({ migrations = [] }: RecordDefinition): number {
  return migrations.length + 1;
}

function parseEnvelope(json: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Removes the value at `path`. If it is absent already, it has no default, and its parent is removed. */
function removeInvalidValue(data: StoredFields, path: PropertyKey[]): void {
  const parentPath = path.slice(0, -1);
  const key = path[path.length - 1];
  const parent = parentPath.reduce(
    (value: StoredFields, parentKey) => value[parentKey] as StoredFields,
    data,
  );
  if (Array.isArray(parent)) {
    parent.splice(Number(key), 1);
  } else if (key in parent) {
    delete parent[key];
  } else {
    removeInvalidValue(data, parentPath);
  }
}

function backUpRecord(
  { storage, errorLog }: StorageServices,
  key: string,
  json: string,
): void {
  runIsolated(errorLog, `back up record ${key}`, () =>
    storage.setString(`${key}.backup`, json),
  );
}

/**
 * Reads, migrates and validates a record, keeping every valid field and list item.
 * A damaged record, or one from a newer release, is copied to `<key>.backup`.
 */
export function readRecord<Schema extends z.ZodObject>(
  services: StorageServices,
  key: string,
  definition: RecordDefinition<Schema>,
): z.infer<Schema> {
  const { schema, migrations = [] } = definition;
  const json = services.storage.getString(key);
  if (json === undefined) {
    return schema.parse({});
  }
  const envelope = parseEnvelope(json);
  const data = envelope
    ? migrations
        .slice(envelope.version - 1)
        .reduce((fields, migrateFields) => migrateFields(fields), envelope.data)
    : {};
  let result = schema.safeParse(data);
  if (
    !envelope ||
    !result.success ||
    envelope.version > getVersion(definition)
  ) {
    backUpRecord(services, key, json);
  }
  while (!result.success) {
    removeInvalidValue(data, result.error.issues[0].path);
    result = schema.safeParse(data);
  }
  return result.data;
}

export function writeRecord(
  { storage }: StorageServices,
  key: string,
  definition: RecordDefinition,
  data: object,
): void {
  storage.setString(
    key,
    JSON.stringify({ version: getVersion(definition), data }),
  );
}
