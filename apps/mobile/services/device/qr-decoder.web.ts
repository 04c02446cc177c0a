import { prepareZXingModule } from 'barcode-detector/polyfill';

const overrides = { locateFile: (file: string): string => `/vendor/${file}` };

/** Left alone, expo-camera fetches its decoder from a CDN, and silently never scans when offline. */
export function prepareQrDecoder(): Promise<unknown> {
  return prepareZXingModule({ overrides, fireImmediately: true });
}
