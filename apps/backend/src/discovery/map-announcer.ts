import { rooms } from '@loyalty/shared/contracts/live';
import { areasOf } from '@loyalty/shared/rules/geo';
import type { MapIndex } from './map-index';

/** Short enough for a map to change within a second, long enough to turn a rush of claims into a few messages. */
const MERGE_MS = 150;

export interface AnnouncerPorts {
  now(): Date;
  /** Sends `areaChanged` once to whoever is in any of the rooms. */
  send(roomNames: string[], change: { businessId: string }): void;
  failed(error: unknown): void;
}

/** Tells the maps that watch an area when something in it changes. */
export class MapAnnouncer {
  private readonly changed = new Set<string>();
  private timer: NodeJS.Timeout | undefined;
  private announcing = Promise.resolve();

  constructor(
    private readonly index: MapIndex,
    private readonly ports: AnnouncerPorts,
  ) {}

  /** Call after the commit. It returns at once and never fails. */
  businessChanged(businessId: string): void {
    this.changed.add(businessId);
    this.timer ??= setTimeout(() => void this.announce(), MERGE_MS).unref();
  }

  /** Also to be called every second, since a trial runs out with nobody to report it. */
  announce(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.announcing = this.announcing.then(() => this.sendNews()).catch((error) => this.ports.failed(error));
    return this.announcing;
  }

  /** Called by Nest before the database closes. */
  onModuleDestroy(): Promise<void> {
    clearTimeout(this.timer);
    return this.announcing;
  }

  private async sendNews(): Promise<void> {
    const businessIds = [...this.changed];
    this.changed.clear();
    await this.index.advance(this.ports.now());
    for (const { businessId, places } of await this.index.takeNews(businessIds)) {
      this.ports.send([...new Set(places.flatMap(areasOf))].map(rooms.area), { businessId });
    }
  }
}
