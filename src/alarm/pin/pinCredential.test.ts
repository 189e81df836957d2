import { TEST_PIN } from '../../../dev/testPins';
import { createPinCredential } from './pinCredential';

it('salts each hash', () => {
  expect(createPinCredential(TEST_PIN).pinHash).not.toBe(
    createPinCredential(TEST_PIN).pinHash,
  );
});

it.each(['123', '123456789', '12a4'])('rejects the PIN %s', pin => {
  expect(() => createPinCredential(pin)).toThrow(
    'pin must be 4 to 8 ASCII digits',
  );
});
