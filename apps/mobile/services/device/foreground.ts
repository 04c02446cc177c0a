import { AppState } from 'react-native';

/** Calls `listener` when the app comes to the front or leaves it. Returns the way to stop. */
export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is 'inactive' under a permission prompt or the control centre, while the app is still on screen.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
