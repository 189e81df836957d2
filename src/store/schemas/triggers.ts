import { z } from 'zod';
// eslint-disable-next-line no-restricted-imports -- The table holds each trigger's default, and imports only types.
import { TRIGGER_DEFINITIONS } from '../../alarm/triggers/triggerDefinitions';
import { TRIGGERS, type Trigger } from '../../types/alarm';

const toggleSchemas = Object.fromEntries(
  TRIGGERS.map(trigger => [
    trigger,
    z.boolean().default(TRIGGER_DEFINITIONS[trigger].isOnByDefault),
  ]),
) as Record<Trigger, z.ZodDefault<z.ZodBoolean>>;

export const triggerTogglesSchema = z.object(toggleSchemas);

export type TriggerToggles = z.infer<typeof triggerTogglesSchema>;
