import type { Torch } from '../../src/platform/device';
import type { FakeFrontCamera } from './FakeFrontCamera';
import { applyBehavior, type CallBehavior } from './promises';

export class FakeTorch implements Torch {
  behavior: CallBehavior = 'succeed';
  isOn = false;
  flashCount = 0;

  constructor(private readonly frontCamera: FakeFrontCamera) {}

  async setEnabled(isEnabled: boolean): Promise<void> {
    // Switching off takes effect regardless: an unavailable torch is off.
    this.isOn &&= isEnabled;
    if (this.behavior !== 'succeed') {
      return applyBehavior(this.behavior, 'setEnabled');
    }
    if (this.frontCamera.isOpen) {
      throw new Error('setEnabled failed: CAMERA_IN_USE');
    }
    if (isEnabled && !this.isOn) {
      this.isOn = true;
      this.flashCount += 1;
    }
  }

  releaseProcessResources(): void {
    this.isOn = false;
  }
}
