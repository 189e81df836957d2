import type { i18n as I18n } from 'i18next';
import type { PlatformServices } from '../platform/PlatformServices';
import type { Stores } from '../store/createStores';
import type { RetryingWriter } from './retryingWriter';
import type { AlarmInput } from './stateMachine/AlarmInput';

/** What the engine hands to each of its parts. */
export interface EngineContext {
  platform: PlatformServices;
  stores: Stores;
  i18n: I18n;
  writer: RetryingWriter;
  /** Feeds the state machine. An input sent while another is processed waits for it. */
  dispatch(input: AlarmInput): void;
}
