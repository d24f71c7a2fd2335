import type { secrets as keychain } from './secrets';

// A browser has no keychain.
export const secrets: typeof keychain = {
  getItemAsync: async (key) => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
  deleteItemAsync: async (key) => localStorage.removeItem(key),
};
