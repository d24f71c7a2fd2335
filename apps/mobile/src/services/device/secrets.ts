import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// By default a locked iPhone refuses, which would lose tokens that were refreshed as it locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  getItemAsync: (key: string) => getItemAsync(key, options),
  setItemAsync: (key: string, value: string) => setItemAsync(key, value, options),
  deleteItemAsync: (key: string) => deleteItemAsync(key, options),
};
