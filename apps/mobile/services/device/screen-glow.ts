import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { onForegroundChange } from './foreground';

const KEEP_AWAKE_TAG = 'screen-glow';

let codesShown = 0;
let usualBrightness: number | null = null;
let lastStep: Promise<unknown> = Promise.resolve();

/** One after another, or a quick close and reopen would take full brightness for the usual one. */
function inTurn(step: () => Promise<void>): void {
  // A phone that refuses still shows the code.
  lastStep = lastStep.then(step).catch(() => undefined);
}

async function brighten(): Promise<void> {
  usualBrightness ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore(): Promise<void> {
  if (usualBrightness === null) return;
  const level = usualBrightness;
  usualBrightness = null;
  // On Android, setting the old level would pin the app to it and turn automatic brightness off.
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(level);
}

/** Holds the screen awake at full brightness while a code is shown to a scanner. */
export function useScreenGlow(active: boolean): void {
  useEffect(() => {
    if (!active) return undefined;
    codesShown += 1;
    inTurn(brighten);
    inTurn(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    // iOS keeps an app's brightness after the user has left the app.
    const stopFollowing = onForegroundChange((inForeground) => inTurn(inForeground ? brighten : restore));
    return () => {
      stopFollowing();
      codesShown -= 1;
      if (codesShown > 0) return;
      inTurn(restore);
      inTurn(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
    };
  }, [active]);
}
