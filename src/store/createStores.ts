import { createArmStateStore, type ArmState } from './armStateStore';
import { createChecklistStore, type ChecklistRecord } from './checklistStore';
import { createEntitlementStore, type Entitlement } from './entitlementStore';
import {
  createOwnerContactStore,
  type OwnerContact,
} from './ownerContactStore';
import { createPinAttemptsStore, type PinAttempts } from './pinAttemptsStore';
import { createPinStore, type PinRecord } from './pinStore';
import { createRecoveryStore, type Recovery } from './recoveryStore';
import { createScheduleStore, type Schedule } from './scheduleStore';
import { createSettingsStore, type Settings } from './settingsStore';
import { createTheftKitStore, type TheftKit } from './theftKitStore';
import { createTriggersStore, type TriggerToggles } from './triggersStore';
import {
  createEventStore,
  type EventStore,
  type EventStoreServices,
} from './eventStore';
import type { RecordStore } from './recordStore';

export interface Stores {
  armState: RecordStore<ArmState>;
  checklist: RecordStore<ChecklistRecord>;
  entitlement: RecordStore<Entitlement>;
  ownerContact: RecordStore<OwnerContact>;
  pinAttempts: RecordStore<PinAttempts>;
  pin: RecordStore<PinRecord>;
  recovery: RecordStore<Recovery>;
  schedule: RecordStore<Schedule>;
  settings: RecordStore<Settings>;
  theftKit: RecordStore<TheftKit>;
  triggers: RecordStore<TriggerToggles>;
  events: EventStore;
}

export function createStores(services: EventStoreServices): Stores {
  return {
    armState: createArmStateStore(services),
    checklist: createChecklistStore(services),
    entitlement: createEntitlementStore(services),
    ownerContact: createOwnerContactStore(services),
    pinAttempts: createPinAttemptsStore(services),
    pin: createPinStore(services),
    recovery: createRecoveryStore(services),
    schedule: createScheduleStore(services),
    settings: createSettingsStore(services),
    theftKit: createTheftKitStore(services),
    triggers: createTriggersStore(services),
    events: createEventStore(services),
  };
}
