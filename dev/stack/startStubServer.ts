import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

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
  const server = createServer((request, response) => {
    const reply = stub.reply(request);
    if (!reply) return void response.destroy();
    const { status = 200, body } = reply;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stub: StubServer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    reply: () => null,
    stop: () => void server.close(),
  };
  return stub;
}
