import {
  LIVE_PATH,
  MAX_WATCHED_ROOMS,
  PUBLIC_ROOM_PREFIX,
  rooms,
  WATCH,
} from '@loyalty/shared/contracts/live';
import { unavailable } from '@loyalty/shared/contracts/refusal';
import { WebSocketGateway, type OnGatewayInit } from '@nestjs/websockets';
import type { Server, Socket } from 'socket.io';
import * as z from 'zod';
import { Access } from '../access/access';
import type { Caller } from '../access/access-tokens';
import { findRoles } from '../access/access.queries';
import { Database } from '../database/database';
import { Refused } from '../refused';
import { Live, sessionRoom } from './live';

const watchList = z.array(z.string().max(80).startsWith(PUBLIC_ROOM_PREFIX)).max(MAX_WATCHED_ROOMS);

function watch(socket: Socket, requested: unknown): boolean {
  const wanted = watchList.safeParse(requested).data;
  if (!wanted) return false;
  for (const room of [...socket.rooms]) if (room.startsWith(PUBLIC_ROOM_PREFIX)) void socket.leave(room);
  void socket.join(wanted);
  return true;
}

/** Admits signed-in apps, and puts each in the rooms that it may hear. */
@WebSocketGateway({
  path: LIVE_PATH,
  transports: ['websocket'],
  serveClient: false,
  maxHttpBufferSize: 64 * 1024,
})
export class LiveGateway implements OnGatewayInit<Server> {
  constructor(
    private readonly access: Access,
    private readonly database: Database,
    private readonly live: Live,
  ) {}

  afterInit(io: Server): void {
    this.live.attach(io);
    io.use((socket, next) => {
      const { token } = socket.handshake.auth;
      this.access.identify(typeof token === 'string' ? token : undefined).then(
        (caller) => {
          socket.data = caller;
          next();
        },
        (error: unknown) => next(error instanceof Refused ? error : new Refused(unavailable)),
      );
    });
    io.on('connection', (socket) => {
      const admitted = this.admit(socket).catch(() => socket.disconnect());
      socket.on(WATCH, (requested: unknown, acknowledge: unknown) => {
        const accepted = watch(socket, requested);
        if (typeof acknowledge === 'function') void admitted.then(() => acknowledge(accepted));
      });
    });
  }

  private async admit(socket: Socket): Promise<void> {
    const { userId, sessionId } = socket.data as Caller;
    // Joined before the roles are read, so that a removal in between still finds and closes this socket.
    await socket.join([rooms.user(userId), sessionRoom(sessionId)]);
    for (const { businessId, role } of await this.database.query(findRoles, userId)) {
      await socket.join([rooms.counters(businessId), ...(role === 'owner' ? [rooms.owner(businessId)] : [])]);
    }
  }
}
