import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStorage } from './storageTypes';

export const storage: TextStorage = {
  read: (key) => AsyncStorage.getItem(key),
  update: async (key, change) => AsyncStorage.setItem(key, change(await AsyncStorage.getItem(key))),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};

/** A phone keeps everything in one place. */
export async function tidyStorage(): Promise<void> {}

/** Gives whether the device has promised not to erase the save. A phone never does erase it. */
export async function askToKeepStorage(): Promise<boolean> {
  return true;
}
