import type { HttpConnection } from './httpClient';
import type { PullMode } from './types';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

export type ServerEvent = { type: 'ready' | 'heartbeat' } | { type: 'changed'; mode: PullMode };

export interface EventHandlers {
  onEvent(event: ServerEvent): void;
  onClose(hasSessionEnded: boolean): void;
}

export interface EventsApi {
  /** Opens one connection. Returns the function that closes it, after which no handler is called. */
  openEventSocket(handlers: EventHandlers): () => void;
}

export function createEventsApi({ baseUrl, token }: HttpConnection): EventsApi {
  return {
    openEventSocket({ onEvent, onClose }) {
      const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => onEvent(JSON.parse(data) as ServerEvent);
      socket.onclose = ({ code }) => onClose(code === UNAUTHENTICATED_CLOSE_CODE);
      return () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
