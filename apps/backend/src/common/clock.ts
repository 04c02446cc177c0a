/** The server's only source of time. It is passed into SQL too, so tests move time and never sleep. */
export class Clock {
  constructor(private readonly readMillis: () => number = Date.now) {}

  now(): Date {
    return new Date(this.readMillis());
  }
}
