import type { FlagStore } from '@/services/types';

const KEY_PREFIX = 'flag:';

export function eraseFlags() {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
  keys.forEach((key) => localStorage.removeItem(key));
}

export const flags: FlagStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
};
