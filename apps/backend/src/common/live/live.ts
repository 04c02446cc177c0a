import { rooms, type LiveMessage } from '@loyalty/shared/contracts/live';
import { workplacesChanged } from '@loyalty/shared/contracts/workplaces';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server } from 'socket.io';
import { Database } from '../database/database';
import { Log } from '../log';

const RELAY = 'relay';
const RELAY_EVERY_MS = 25;
const MERGE_EVERY_MS = 250;

type Delivery = [rooms: readonly string[], name: string, payload: unknown];

export function sessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Tells connected apps what changed. Call it after the commit, so that what they refetch is there. */
@Injectable()
export class Live implements OnModuleDestroy {
  private io?: Server;
  private readonly toRelay: Delivery[] = [];
  private readonly toMerge = new Map<string, Delivery>();

  constructor(
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  attach(io: Server): void {
    this.io = io;
    if (!this.database.pool) return;
    io.adapter(
      createAdapter(this.database.pool, {
        errorHandler: (error) => this.log.failure('live relay failed', error),
      }),
    );
    io.on(RELAY, (deliveries: string) => {
      for (const delivery of JSON.parse(deliveries) as Delivery[]) this.deliverHere(delivery);
    });
  }

  onModuleDestroy(): void {
    this.relay();
    this.io = undefined;
  }

  send<Payload>(
    to: string | readonly string[],
    message: LiveMessage<Payload>,
    payload: NoInfer<Payload>,
  ): void {
    this.deliver([typeof to === 'string' ? [to] : to, message.name, payload]);
  }

  /** For messages that only prompt a refetch: a burst to one room arrives as its last message. */
  sendMerged<Payload>(room: string, message: LiveMessage<Payload>, payload: NoInfer<Payload>): void {
    if (this.toMerge.size === 0) setTimeout(() => this.flushMerged(), MERGE_EVERY_MS).unref();
    this.toMerge.set(`${room} ${message.name}`, [[room], message.name, payload]);
  }

  /** Closes the user's connections, since rooms are granted on connecting. Their app reconnects by itself. */
  rolesChanged(userId: string): void {
    this.send(rooms.user(userId), workplacesChanged, {});
    this.io?.in(rooms.user(userId)).disconnectSockets();
  }

  sessionsEnded(sessionIds: readonly string[]): void {
    // With no rooms named, socket.io would take it to mean everyone.
    if (sessionIds.length > 0) this.io?.in(sessionIds.map(sessionRoom)).disconnectSockets();
  }

  private flushMerged(): void {
    for (const delivery of this.toMerge.values()) this.deliver(delivery);
    this.toMerge.clear();
  }

  private deliver(delivery: Delivery): void {
    this.deliverHere(delivery);
    if (!this.io || !this.database.pool) return;
    // One NOTIFY for each award would cost more than the award, so other servers get them in bundles.
    if (this.toRelay.push(delivery) === 1) setTimeout(() => this.relay(), RELAY_EVERY_MS).unref();
  }

  private relay(): void {
    if (this.toRelay.length > 0) this.io?.serverSideEmit(RELAY, JSON.stringify(this.toRelay.splice(0)));
  }

  private deliverHere([to, name, payload]: Delivery): void {
    const occupied = to.filter((room) => this.io?.sockets.adapter.rooms.has(room));
    if (occupied.length > 0) this.io?.local.to(occupied).emit(name, payload);
  }
}
