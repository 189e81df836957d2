import type { z } from 'zod';

type Fields = Record<PropertyKey, unknown>;

/**
 * Resets the invalid part of `value` at `path` to its default. A part without a
 * default invalidates its parent, and an invalid list item is dropped.
 */
function repairValue(
  value: unknown,
  defaultValue: unknown,
  path: PropertyKey[],
): unknown {
  if (path.length === 0) {
    return defaultValue;
  }
  const [key, ...childPath] = path;
  const child = repairValue(
    (value as Fields)[key],
    (defaultValue as Fields | null | undefined)?.[key],
    childPath,
  );
  if (Array.isArray(value)) {
    return value
      .map((item, index) => (index === key ? child : item))
      .filter(item => item !== undefined);
  }
  return child === undefined
    ? defaultValue
    : { ...(value as Fields), [key]: child };
}

/** Keeps every valid part of `data`, at any depth. `defaults` must satisfy `schema`. */
export function repairRecord<Schema extends z.ZodObject>(
  schema: Schema,
  defaults: z.infer<Schema>,
  data: unknown,
): z.infer<Schema> {
  let record = data;
  let result = schema.safeParse(record);
  while (!result.success) {
    record = repairValue(record, defaults, result.error.issues[0].path);
    result = schema.safeParse(record);
  }
  return result.data;
}
