export interface Dialer {
  /** Calls directly, also on a locked phone. Rejects without the call permission. */
  placeCall(phoneNumber: string): Promise<void>;
  /** Opens the dialer with the number filled in, which needs an unlocked phone. */
  openDialer(phoneNumber: string): Promise<void>;
}
