import type { TestAppOptions } from '../../dev/testing/TestApp';
import type { SceneApp } from '../scenePage/SceneApp';

/** One state of one screen. The inherited fields describe the phone before the app is launched. */
export interface Scene extends TestAppOptions {
  /** In kebab case, and unique within the area. It starts the file name. */
  name: string;
  /** Captures the scene in all 13 languages, not only the four that stress the layout. */
  isInAllLanguages?: boolean;
  /** Leads from the first screen to the state. Fake time moves only when this advances it. */
  runSteps?(app: SceneApp): Promise<void>;
}
