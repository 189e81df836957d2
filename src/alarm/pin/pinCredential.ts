import { compareSync, genSaltSync, hashSync } from 'bcryptjs';
import { PIN_LENGTH_RANGE, type PinRecord } from '../../store/schemas/pin';

// bcrypt blocks the JavaScript thread. The lockout, not the hash cost, protects a short PIN.
const BCRYPT_COST = 4;

type PinCredential = NonNullable<PinRecord['credential']>;

export function createPinCredential(pin: string): PinCredential {
  const { minimum, maximum } = PIN_LENGTH_RANGE;
  if (!/^\d+$/.test(pin) || pin.length < minimum || pin.length > maximum) {
    throw new Error(
      `pin must be ${minimum} to ${maximum} ASCII digits, received ${pin.length} characters`,
    );
  }
  const pinSalt = genSaltSync(BCRYPT_COST);
  return { pinHash: hashSync(pin, pinSalt), pinSalt, pinLength: pin.length };
}

/** Synchronous, so that no grace deadline can pass between a submission and its result. */
export function matchesCredential(
  pin: string,
  credential: PinCredential,
): boolean {
  return compareSync(pin, credential.pinHash);
}
