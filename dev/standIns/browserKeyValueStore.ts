import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/types/services';

declare global {
  interface Window {
    /** Set by the screen benchmark, whose histories exceed the 5 MB that localStorage holds. */
    injectedKeyValueStore?: KeyValueStore;
  }
}

export function getBrowserKeyValueStore(): KeyValueStore {
  return window.injectedKeyValueStore ?? AsyncStorage;
}
