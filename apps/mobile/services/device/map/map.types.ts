import type { City } from '@loyalty/shared/contracts/cities';
import type { Box, LatLng } from '@loyalty/shared/rules/geo';
import type { ReactElement } from 'react';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;
/** The world is this many points wide at zoom 0, and twice as wide at each further level. */
export const TILE_SIZE = 256;

/** Every marker is drawn in this frame, with its place at the centre of the `target` square at the top. */
export const FACE = { width: 72, height: 64, target: 44 } as const;

export interface Camera extends LatLng {
  zoom: number;
}

export interface Viewport {
  camera: Camera;
  box: Box;
}

export interface MapMarker extends LatLng {
  id: string;
  label: string;
  face: ReactElement;
  /** Markers that look the same share it, and so share one image on phones. */
  faceKey: string;
  /** Drawn above the others. */
  raised: boolean;
  onPress?: () => void;
}

/** What every map provider takes. State, clustering and the list know nothing else about them. */
export interface MapProps {
  /** The map moves each time that this is a new object. */
  target: Camera;
  markers: readonly MapMarker[];
  onViewportChange: (viewport: Viewport) => void;
  /** For the bundled map, which has no streets: the names to show, and the centre of its distance rings. */
  placeNames: readonly City[];
  ringCentre: LatLng | null;
  /** The browser key for Google Maps. */
  webKey: string | null;
}

export type MapProvider = 'google' | 'bundled' | 'none';
