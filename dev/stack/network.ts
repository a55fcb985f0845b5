import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { type AddressInfo, connect } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface HttpService {
  port: number;
  stop: () => Promise<void>;
}

/** Port 0 takes a free port. */
export async function startHttpServer(
  listener?: RequestListener,
  port = 0,
  address = LOOPBACK_ADDRESS,
): Promise<HttpService> {
  const server = createServer(listener).listen(port, address);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function isListening(port: number, host = LOOPBACK_ADDRESS): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Below the ephemeral range, so that no outgoing connection takes the port before its server starts. */
function pickRandomPort(): number {
  return randomInt(20_000, 32_000);
}

export async function findFreePort(
  preferredPort = pickRandomPort(),
  address = LOOPBACK_ADDRESS,
): Promise<number> {
  try {
    await (await startHttpServer(undefined, preferredPort, address)).stop();
    return preferredPort;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return findFreePort(pickRandomPort(), address);
  }
}
