import type { i18n as I18n } from 'i18next';
import type { PlatformServices } from '../platform/PlatformServices';
import type { Stores } from '../store/createStores';
import type { RetryingWriter } from '../store/retryingWriter';
import type { AlarmInput } from './stateMachine/AlarmInput';

/** The dependencies of every monitor, output and scheduler. */
export interface EngineContext {
  platform: PlatformServices;
  stores: Stores;
  i18n: I18n;
  writer: RetryingWriter;
  /** Sends `input` to the state machine. It is queued while another input is being processed. */
  dispatch(input: AlarmInput): void;
}
