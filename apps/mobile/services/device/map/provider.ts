import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import type { MapProvider } from './map.types';

/** Expo Go carries Google Maps on Android only, and a build of our own crashes on showing it with no key. */
export function mapProvider(_webKey: string | null): MapProvider {
  const available =
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient
      ? Platform.OS === 'android'
      : Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;
  return available ? 'google' : 'none';
}
