import Constants from 'expo-constants';

const DEFAULT_PORT = '3000';

function metroHostOrigin(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+(\/.*)?$/, '');
  if (!__DEV__) throw new Error('This build has no server address. Set EXPO_PUBLIC_API_URL when building.');
  return `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_PORT}`;
}

/** In development the server runs on the computer that serves the bundle. */
export const API_ORIGIN = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || metroHostOrigin();
