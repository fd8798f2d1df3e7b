import type { Socket } from 'node:net';
import { SECOND } from '@showroom/domain/time';
import type { FastifyInstance } from 'fastify';
import { log } from '../log';

/** Inside the 30 seconds that service managers commonly allow before they kill. */
const PATIENCE = 20 * SECOND;

/** Waits for SIGINT or SIGTERM. From then on the process ends, even if the database has hung. */
export async function stopSignal(): Promise<void> {
  // The handlers stay: under npm, one Ctrl-C arrives twice, and the second must not kill.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(
    () => {
      log('error', 'Stopped with work unfinished');
      process.exit(1);
    },
    PATIENCE + 5 * SECOND,
  ).unref();
}

/**
 * Returns how to close the server: open requests finish, and nothing else is waited for. Fastify
 * alone would wait on a connection kept alive after its last answer, or opened and never used.
 */
export function gentleCloser(app: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  return async () => {
    const sweep = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, SECOND / 10);
    const cutOff = setTimeout(() => app.server.closeAllConnections(), PATIENCE);
    await app.close();
    clearInterval(sweep);
    clearTimeout(cutOff);
  };
}
