import Constants from 'expo-constants';

/** A release build names its server at build time. In development it is the machine that serves the bundle. */
export const defaultAddress = (): string =>
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:3000`;
