import type { SecureStore } from '../../src/services/SecureStore';

/** Keeps a pairing across reloads. `localStorage` is not secure; no real device pairs with it. */
export function createBrowserSecureStore(namespace: string): SecureStore {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}/${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`${namespace}/${key}`),
  };
}
