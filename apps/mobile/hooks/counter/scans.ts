import { readCounterInput, type CounterInput } from '@loyalty/shared/rules/codes';
import { SECOND_MS } from '@loyalty/shared/rules/time';
import { useRef, useState } from 'react';
import { haptics } from '@/services/device/haptics';

/** A camera reports a code many times a second. It is a new scan only after being out of view this long. */
const OUT_OF_VIEW_MS = 2 * SECOND_MS;

export interface Scan {
  serial: number;
  input: CounterInput;
  source: 'camera' | 'field';
}

interface Scans {
  scan: Scan | null;
  onCamera(text: string): void;
  onField(text: string): void;
  /** Ends that scan, unless the next customer's has already taken its place. */
  finish(scan: Scan): void;
}

export function useScans(): Scans {
  const [scan, setScan] = useState<Scan | null>(null);
  const serial = useRef(0);
  const lastSeen = useRef(new Map<string, number>());

  function open(text: string, source: Scan['source']): void {
    const next: Scan = { serial: ++serial.current, input: readCounterInput(text), source };
    const foreign = next.input.kind === 'foreign';
    if (foreign) haptics.error();
    else haptics.tap();
    // A poster's QR in the background must not take the customer off the screen.
    const stray = foreign && source === 'camera';
    setScan((shown) => (stray && shown && shown.input.kind !== 'foreign' ? shown : next));
  }

  function onCamera(text: string): void {
    const now = performance.now();
    const seen = lastSeen.current;
    seen.forEach((at, code) => now - at > OUT_OF_VIEW_MS && seen.delete(code));
    if (!seen.has(text)) open(text, 'camera');
    seen.set(text, now);
  }

  return {
    scan,
    onCamera,
    onField: (text) => open(text, 'field'),
    finish: (finished) => setScan((shown) => (shown === finished ? null : shown)),
  };
}
