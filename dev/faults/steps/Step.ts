import type { OpenEvent } from '../../../src/store/schemas/events';
import type { Trigger } from '../../../src/types/alarm';
import type { FakePhone } from '../../fakes/FakePhone';
import type { TestApp } from '../../testing/TestApp';
import type { FaultInjector } from '../FaultInjector';

/** The stimulus of an active trigger, applied while the widget showed `protected`. */
export interface Probe {
  trigger: Trigger;
  wasSirenAudible: boolean;
}

export interface StepContext {
  app: TestApp;
  phone: FakePhone;
  faults: FaultInjector;
  deletedEventIds: Set<string>;
  probes: Probe[];
}

/** One action of a sequence. It is valid in every state, and does nothing where it cannot apply. */
export interface Step {
  /** Relative frequency in generated sequences. */
  weight: number;
  /** The triggers that this step may fire. A step without any must never start an alarm. */
  triggers?: readonly OpenEvent['trigger'][];
  run(context: StepContext): unknown;
}
