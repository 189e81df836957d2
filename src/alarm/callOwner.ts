import type { Dialer } from '../platform/Dialer';

/** Calls directly, or opens the dialer when Android refuses, as without the call permission. */
export async function callOwner(
  dialer: Dialer,
  phoneNumber: string,
): Promise<void> {
  try {
    await dialer.placeCall(phoneNumber);
  } catch {
    await dialer.openDialer(phoneNumber);
  }
}
