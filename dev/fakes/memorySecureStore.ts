import type { SecureStore } from '../../src/services/SecureStore';

export function createMemorySecureStore(items = new Map<string, string>()): SecureStore {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}
