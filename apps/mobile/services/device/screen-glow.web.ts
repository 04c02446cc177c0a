import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** A page cannot set the brightness, but most browsers let it keep the screen awake. */
export function useScreenGlow(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return undefined;
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => undefined);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [active, tag]);
}
