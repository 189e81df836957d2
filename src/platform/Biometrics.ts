export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** True when the phone has a sensor with an enrolled fingerprint. */
  isAvailable(): Promise<boolean>;
  /** Resolves false when the prompt fails or is canceled; it never rejects. */
  authenticateOwner(prompt: BiometricPrompt): Promise<boolean>;
}
