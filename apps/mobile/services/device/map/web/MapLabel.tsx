import type { ReactElement } from 'react';
import { MAP_COLORS, useTheme } from '@/theme';

export function MapLabel({ text, color }: { text: string; color: string }): ReactElement {
  const { scheme, font } = useTheme();
  const halo = `0 0 3px ${MAP_COLORS[scheme].land}`;
  return (
    <span
      dir="auto"
      style={{
        position: 'absolute',
        transform: 'translate(-50%, -50%)',
        font: `500 11px ${font('medium').fontFamily}`,
        color,
        textShadow: [halo, halo, halo].join(),
        whiteSpace: 'nowrap',
        pointerEvents: 'none',
      }}
    >
      {text}
    </span>
  );
}
