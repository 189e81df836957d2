import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../storage';

export function createAndroidKeyValueStorage(): KeyValueStorage {
  // By default, MMKV discards every record when a power loss corrupts the checksum.
  const mmkv = createMMKV({
    id: 'stayput',
    recoveryStrategy: 'recover-on-error',
  });

  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
  };
}
