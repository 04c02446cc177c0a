import type { ReactElement } from 'react';
import { FACE, type MapMarker } from '../map.types';

/** Centred on its parent's corner. It stays out of the tab order, where the list offers the same shops. */
export function MarkerButton({ marker: { label, face, onPress } }: { marker: MapMarker }): ReactElement {
  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      title={label}
      onClick={onPress}
      style={{
        position: 'absolute',
        width: FACE.target,
        height: FACE.target,
        transform: 'translate(-50%, -50%)',
        cursor: 'pointer',
        pointerEvents: onPress ? 'auto' : 'none',
      }}
    >
      <div
        style={{
          display: 'flex',
          width: FACE.width,
          marginInlineStart: (FACE.target - FACE.width) / 2,
          pointerEvents: 'none',
        }}
      >
        {face}
      </div>
    </div>
  );
}
