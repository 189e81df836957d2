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
    deleteKey(key) {
      // remove returns false both for an absent key and for a failed write.
      if (mmkv.contains(key) && !mmkv.remove(key)) {
        throw new Error(`Cannot delete key ${key}`);
      }
    },
    listKeys: () => mmkv.getAllKeys(),
  };
}
