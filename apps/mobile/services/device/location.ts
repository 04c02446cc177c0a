import type { LatLng } from '@loyalty/shared/rules/geo';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { create } from 'zustand';

export type PositionResult =
  | { status: 'found'; position: LatLng }
  | { status: 'denied' }
  /** Switched off, or no fix in time. */
  | { status: 'unavailable' };

const FIX_TIMEOUT_MS = 8_000;
const FRESH_MS = 60_000;

/** In memory only: a position is never stored. */
const useLastFix = create<{ position: LatLng | null; at: number }>(() => ({ position: null, at: 0 }));

async function readPosition(precise: boolean): Promise<PositionResult> {
  // The browser's implementation accepts a cached position of any age unless told otherwise.
  const options = {
    accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    maximumAge: precise ? 0 : FRESH_MS,
  };
  const { coords } = await Location.getCurrentPositionAsync(options);
  const position = { lat: coords.latitude, lng: coords.longitude };
  useLastFix.setState({ position, at: Date.now() });
  return { status: 'found', position };
}

function readInTime(precise: boolean): Promise<PositionResult> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve({ status: 'unavailable' });
    const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
    void readPosition(precise)
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

/** Prompts for permission if needed, and never throws. `precise` is for placing a shop. */
export async function askForPosition({ precise = false } = {}): Promise<PositionResult> {
  const permission = await Location.requestForegroundPermissionsAsync().catch(() => null);
  if (!permission) return { status: 'unavailable' };
  return permission.status === 'granted' ? readInTime(precise) : { status: 'denied' };
}

/** Never prompts. Null while the user has not been asked. */
export async function positionIfAllowed(): Promise<PositionResult | null> {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => null);
  if (!permission || permission.status === 'undetermined') return null;
  if (permission.status === 'denied') return { status: 'denied' };
  const { position, at } = useLastFix.getState();
  return position && Date.now() - at < FRESH_MS ? { status: 'found', position } : readInTime(false);
}

/** Where the device is, if the user has already allowed that. Never prompts. */
export function useKnownPosition(): LatLng | null {
  useEffect(() => void positionIfAllowed(), []);
  return useLastFix((fix) => fix.position);
}
