import type { OpenEvent } from '../../../src/store/schemas/events';
import type { FakePhone } from '../../fakes/FakePhone';
import type { TestApp } from '../../testing/TestApp';
import type { FaultInjector } from '../FaultInjector';

export interface StepContext {
  app: TestApp;
  phone: FakePhone;
  faults: FaultInjector;
  deletedEventIds: Set<string>;
}

/** One action of a sequence. It is valid in every state, and does nothing where it cannot apply. */
export interface Step {
  /** Relative frequency in generated sequences. */
  weight: number;
  /** The trigger that this step may fire. A step without one must never start an alarm. */
  trigger?: OpenEvent['trigger'];
  run(context: StepContext): unknown;
}
