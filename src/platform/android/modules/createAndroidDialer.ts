import type { Dialer } from '../../Dialer';
import type { Spec } from '../specs/NativeDialer';

export function createAndroidDialer(nativeModule: Spec): Dialer {
  return {
    placeCall: phoneNumber => nativeModule.placeCall(phoneNumber),
    openDialer: phoneNumber => nativeModule.openDialer(phoneNumber),
  };
}
