function vibrate(pattern: number[]): void {
  // Safari has no vibration, and Chrome logs an error for one that comes before the first touch.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(pattern);
}

export const haptics = {
  /** A browser's buzz is too coarse for every tap. */
  tap: (): void => undefined,
  success: (): void => vibrate([30]),
  error: (): void => vibrate([60, 60, 60]),
};
