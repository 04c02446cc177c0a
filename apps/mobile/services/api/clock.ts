export interface Timers {
  /** The phone's clock, which its user may change. */
  wall(): number;
  /** Only ever moves forward, but may stand still while the phone sleeps. */
  steady(): number;
}

export interface Clock {
  now(): number;
  set(millis: number): void;
  setInBackground(inBackground: boolean): void;
}

/** A clock that runs on from the last time that it was told, whatever is done to the phone's own. */
export function createClock(timers: Timers): Clock {
  let anchor = { time: timers.wall(), wall: timers.wall(), steady: timers.steady() };
  let maySleep = false;

  function now(): number {
    const steadyElapsed = timers.steady() - anchor.steady;
    const elapsed = maySleep ? Math.max(steadyElapsed, timers.wall() - anchor.wall) : steadyElapsed;
    return Math.round(anchor.time + elapsed);
  }

  function set(time: number): void {
    anchor = { time, wall: timers.wall(), steady: timers.steady() };
  }

  function setInBackground(inBackground: boolean): void {
    set(now());
    maySleep = inBackground;
  }

  return { now, set, setInBackground };
}
