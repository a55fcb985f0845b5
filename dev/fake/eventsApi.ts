import type { EventsApi } from '@/services/api/eventsApi';

import type { FakeServer } from '../fakeApi';

const CHANGE_CHECK_INTERVAL_MS = 100;

/** Silent unless the `isSignalling` switch is on. Any change of the server's records signals every socket. */
export function createFakeEventsApi(server: FakeServer, token: string | null): EventsApi {
  return {
    openEventSocket({ onEvent, onClose }) {
      if (!server.switches.isSignalling) return () => undefined;
      let signalledTables: FakeServer['tables'] | null = null;
      const timer = setInterval(() => {
        const isAuthenticated = server.tables.users.get(server.userIdByToken.get(token ?? '') ?? '')?.active;
        if (server.switches.isOffline || !isAuthenticated) {
          clearInterval(timer);
          onClose(!server.switches.isOffline);
          return;
        }
        const previousTables = signalledTables;
        signalledTables = server.tables;
        const hasChanged = Object.entries(server.tables).some(
          ([entity, table]) => previousTables?.[entity as keyof FakeServer['tables']] !== table,
        );
        if (hasChanged) onEvent(previousTables ? 'changed' : 'ready');
      }, CHANGE_CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
