import type {
  ConnectionTest,
  DirectoryEntry,
  InboundToken,
  Integration,
  IntegrationKind,
  PinnedItem,
} from '@/services/api/integrationsApi';
import type { Schemas } from '@/services/api/types';

function buildBlankIntegration(kind: IntegrationKind): Integration {
  const status = { lastStatus: null, lastCheckOk: null, lastCheckedAt: null };
  return { kind, enabled: false, config: {}, storedSecrets: [], version: 0, ...status };
}

/** The company's saved integrations, and the replies of the outside systems, which a test supplies. */
export class FakeIntegrations {
  byKind: Record<IntegrationKind, Integration> = {
    workflow: buildBlankIntegration('workflow'),
    office: buildBlankIntegration('office'),
    analytics: buildBlankIntegration('analytics'),
    oa: buildBlankIntegration('oa'),
  };
  inboundToken: InboundToken = {
    url: 'https://api.example.com/inbound/leads',
    ownerId: null,
    createdAt: null,
  };

  /** The owner that the workflow engine returns. Null returns the lead's creator. */
  routedOwnerId: string | null = null;
  testResult: ConnectionTest = { ok: true, message: 'The system answered.' };
  composeLink: Schemas['ComposeLinkRead'] | null = null;
  entriesByDirectory: Partial<Record<string, DirectoryEntry[]>> = {};
  pinnedItems: PinnedItem[] = [];
}
