import type { IncomingMessage } from 'node:http';

import { LOOPBACK_ADDRESS, startHttpServer } from './network';

export interface StubReply {
  status?: number;
  /** An object is sent as JSON. */
  body: string | object;
}

export interface StubServer {
  url: string;
  /** Null drops the connection, as an unreachable system does. */
  reply: (request: IncomingMessage) => StubReply | null;
  stop(): void;
}

/** Stands in for a company's outside system, on loopback. It is unreachable until `reply` is set. */
export async function startStubServer(): Promise<StubServer> {
  const { port, stop } = await startHttpServer((request, response) => {
    const reply = stub.reply(request);
    if (!reply) return void response.destroy();
    const { status = 200, body } = reply;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  const stub: StubServer = {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    reply: () => null,
    stop: () => void stop(),
  };
  return stub;
}
