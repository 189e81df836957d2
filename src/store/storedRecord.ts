import { z } from 'zod';
import type { PlatformServices } from '../platform/PlatformServices';
import { repairRecord } from './repairRecord';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.number(),
  data: z.record(z.string(), z.unknown()),
});

export type StorageServices = Pick<PlatformServices, 'storage' | 'errorLog'>;

export interface RecordDefinition<Schema extends z.ZodObject> {
  key: string;
  schema: Schema;
  defaults: z.infer<Schema>;
}

function parseEnvelope(json: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Copies `json` to the first free `<key>.backup.<index>`, unless a backup already holds it. */
function backUpRecord(
  { storage, errorLog }: StorageServices,
  key: string,
  json: string,
): void {
  const getBackupKey = (index: number): string => `${key}.backup.${index}`;
  let index = 0;
  while (![undefined, json].includes(storage.getString(getBackupKey(index)))) {
    index += 1;
  }
  try {
    storage.setString(getBackupKey(index), json);
  } catch (error) {
    errorLog.logError(`back up record ${key}`, error);
  }
}

/** Reads and validates a record. A damaged one, or one of another version, is backed up first. */
export function readRecord<Schema extends z.ZodObject>(
  services: StorageServices,
  definition: RecordDefinition<Schema>,
): z.infer<Schema> {
  const json = services.storage.getString(definition.key);
  if (json === undefined) {
    return definition.defaults;
  }
  const envelope = parseEnvelope(json);
  const result = definition.schema.safeParse(envelope?.data);
  if (result.success && envelope?.version === FORMAT_VERSION) {
    return result.data;
  }
  backUpRecord(services, definition.key, json);
  return repairRecord(definition.schema, definition.defaults, envelope?.data);
}

export function writeRecord(
  { storage }: StorageServices,
  key: string,
  data: object,
): void {
  storage.setString(key, JSON.stringify({ version: FORMAT_VERSION, data }));
}
