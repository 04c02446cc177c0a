import type { MapProvider } from './map.types';

export function mapProvider(webKey: string | null): MapProvider {
  return webKey ? 'google' : 'bundled';
}
