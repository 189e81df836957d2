import { createArmStateStore, type ArmState } from './armStateStore';
import { createChecklistStore, type ChecklistRecord } from './checklistStore';
import { createEntitlementStore, type Entitlement } from './entitlementStore';
import {
  createEventStore,
  type EventStore,
  type EventStoreServices,
} from './eventStore';
import {
  createOwnerContactStore,
  type OwnerContact,
} from './ownerContactStore';
import { createPinAttemptsStore, type PinAttempts } from './pinAttemptsStore';
import { createPinStore, type PinRecord } from './pinStore';
import type { RecordStore } from './recordStore';
import { createRecoveryStore, type Recovery } from './recoveryStore';
import { createScheduleStore, type Schedule } from './scheduleStore';
import { createSettingsStore, type Settings } from './settingsStore';
import { createTheftKitStore, type TheftKit } from './theftKitStore';
import { createTriggersStore, type TriggerToggles } from './triggersStore';

export interface Records {
  armState: ArmState;
  checklist: ChecklistRecord;
  entitlement: Entitlement;
  ownerContact: OwnerContact;
  pinAttempts: PinAttempts;
  pin: PinRecord;
  recovery: Recovery;
  schedule: Schedule;
  settings: Settings;
  theftKit: TheftKit;
  triggers: TriggerToggles;
}

export type RecordStores = {
  [Name in keyof Records]: RecordStore<Records[Name]>;
};

export interface Stores extends RecordStores {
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
