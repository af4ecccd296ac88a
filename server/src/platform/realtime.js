import { Server } from 'socket.io';

import { forbidden } from './errors.js';
import { toRefusal } from './http/error-answers.js';
import { parseInput } from './http/input.js';

const SOCKET_EVENTS = {
  name: 'socket-events',
  points: 600,
  seconds: 60,
  perProcess: true,
};

const roomsOf = (companyId, audience) =>
  Object.entries(audience).flatMap(([kind, values = []]) =>
    values.filter(Boolean).map((value) => `${companyId} ${kind} ${value}`),
  );

/**
 * Socket events to and from the apps. They travel between processes as
 * signals, so nobody hears of a change that was rolled back.
 */
export function createRealtime({ signals, modules, log }) {
  const handlers = modules.flatMap(({ socket = {} }) => Object.entries(socket));

  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 10_000,
  });

  function reach(companyId, audience, act) {
    const rooms = roomsOf(companyId, audience);

    // To Socket.IO, no rooms means everyone.
    if (rooms.length > 0) act(io.to(rooms));
  }

  signals.on('publish', ({ companyId, audience, event, payload }) =>
    reach(companyId, audience, (sockets) => sockets.emit(event, payload)),
  );

  signals.on('disconnect', ({ companyId, audience }) =>
    reach(companyId, audience, (sockets) => sockets.disconnectSockets(true)),
  );

  // By reconnecting, apps learn of an outage, and catch up after it.
  for (const gap of ['lost', 'resumed']) {
    signals.on(gap, () =>
      io.sockets.sockets.forEach((socket) => socket.conn.close()),
    );
  }

  async function receive(ctx, { roles, body, handle }, payload) {
    try {
      await ctx.limit(SOCKET_EVENTS, ctx.actor.deviceId);

      if (!roles.includes(ctx.actor.role)) throw forbidden();

      const input = { body: parseInput(body, payload) };

      return (await ctx.transaction(() => handle(ctx, input))) ?? {};
    } catch (error) {
      return toRefusal(error, log).toJSON();
    }
  }

  function welcome(socket) {
    const { ctx } = socket.data;
    const { role, userId, memberId, customerId, deviceId } = ctx.actor;

    socket.join(
      roomsOf(ctx.company.id, {
        roles: [role],
        userIds: [userId],
        memberIds: [memberId],
        customerIds: [customerId],
        deviceIds: [deviceId],
      }),
    );

    for (const [event, handler] of handlers) {
      socket.on(event, async (payload, acknowledge) => {
        const answer = await receive(ctx, handler, payload);

        if (typeof acknowledge === 'function') acknowledge(answer);
      });
    }
  }

  return {
    attach(httpServer, authenticate) {
      io.use(async (socket, next) => {
        try {
          socket.data.ctx = await authenticate(socket.handshake.auth.token);
          next();
        } catch (error) {
          const data = toRefusal(error, log).toJSON();

          next(Object.assign(new Error(data.message), { data }));
        }
      });

      io.on('connection', welcome);
      io.attach(httpServer);
    },

    publish: (companyId, audience, event, payload) =>
      signals.send('publish', { companyId, audience, event, payload }),

    disconnect: (companyId, audience) =>
      signals.send('disconnect', { companyId, audience }),

    /** Also closes the HTTP server, once its requests have been answered. */
    close: () => io.httpServer && io.close(),
  };
}
