import type { BiometricPrompt, Biometrics } from '../../src/platform/device';
import type { CallBehavior } from './promises';

export class FakeBiometrics implements Biometrics {
  isEnrolled = true;
  /** `fail` includes a canceled prompt. With `hang` it stays open until `finishPrompt`. */
  behavior: CallBehavior = 'succeed';
  readonly prompts: BiometricPrompt[] = [];
  private resolvePrompt: ((isRecognized: boolean) => void) | null = null;

  async isAvailable(): Promise<boolean> {
    return this.isEnrolled;
  }

  async authenticateOwner(prompt: BiometricPrompt): Promise<boolean> {
    this.prompts.push(prompt);
    if (this.isEnrolled && this.behavior === 'hang') {
      return new Promise(resolve => {
        this.resolvePrompt = resolve;
      });
    }
    return this.isEnrolled && this.behavior === 'succeed';
  }

  finishPrompt(isRecognized: boolean): void {
    this.resolvePrompt?.(isRecognized);
  }
}
