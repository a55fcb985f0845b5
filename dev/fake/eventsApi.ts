import type { EventsApi } from '@/services/api/eventsApi';
import type { PullMode } from '@/services/api/types';
import type { Payload } from '@/services/sync/pendingChange';
import { ENTITY_NAMES, type Tables } from '@/services/sync/tables';

import type { FakeServer } from '../fakeApi';

const CHANGE_CHECK_INTERVAL_MS = 100;
const COMPANY_WIDE_ENTITIES = ['companies', 'users', 'territories', 'stages', 'products'];
const ACCESS_FIELDS = [
  'ownerId',
  'ownerUserId',
  'territoryId',
  'activityId',
  'customerId',
  'leadId',
  'opportunityId',
];

function hasVisibilityChange(previousRecord: Payload, record: Payload | undefined): boolean {
  return !record || ACCESS_FIELDS.some((name) => record[name] !== previousRecord[name]);
}

/** Null when no record changed. */
function findPullMode(previousTables: Tables, tables: Tables): PullMode | null {
  const changedEntities = ENTITY_NAMES.filter((entity) => previousTables[entity] !== tables[entity]);
  if (changedEntities.length === 0) return null;
  const needsCompletePull = changedEntities.some(
    (entity) =>
      COMPANY_WIDE_ENTITIES.includes(entity) ||
      [...previousTables[entity].values()].some((record) =>
        hasVisibilityChange(record, tables[entity].get(record.id)),
      ),
  );
  return needsCompletePull ? 'complete' : 'recent';
}

/** Silent unless the `isSignalling` switch is on. Any change of the server's records signals every socket. */
export function createFakeEventsApi(server: FakeServer, token: string | null): EventsApi {
  return {
    openEventSocket({ onEvent, onClose }) {
      if (!server.switches.isSignalling) return () => undefined;
      let signalledTables: Tables | null = null;
      const timer = setInterval(() => {
        const isAuthenticated = server.tables.users.get(server.userIdByToken.get(token ?? '') ?? '')?.active;
        if (server.switches.isOffline || !isAuthenticated) {
          clearInterval(timer);
          onClose(!server.switches.isOffline);
          return;
        }
        const previousTables = signalledTables;
        signalledTables = server.tables;
        if (!previousTables) return onEvent({ type: 'ready' });
        const mode = findPullMode(previousTables, server.tables);
        if (mode) onEvent({ type: 'changed', mode });
      }, CHANGE_CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
