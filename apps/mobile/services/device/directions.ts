import type { LatLng } from '@loyalty/shared/rules/geo';
import { Linking, Platform } from 'react-native';

/** Hands a place to the phone's own maps app, or to OpenStreetMap in a browser. Rejects if nothing opens. */
export async function openDirections({ lat, lng }: LatLng): Promise<void> {
  const point = `${lat},${lng}`;
  await Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${point}`,
      android: `geo:${point}?q=${point}`,
      default: `https://www.openstreetmap.org/directions?to=${point}`,
    }),
  );
}
