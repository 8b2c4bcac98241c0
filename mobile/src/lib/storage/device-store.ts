import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStore } from './key-value-store';

export const deviceStore: DeviceStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
