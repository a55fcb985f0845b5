import { ApiError } from '@/services/api/ApiError';
import type { Integration, IntegrationKind, IntegrationsApi } from '@/services/api/integrationsApi';
import type { Schemas } from '@/services/api/types';
import { getSettingName, listSettingFields } from '@/utils/integrationSettings';
import { buildMailtoUrl } from '@/utils/mailto';

import {
  createRuleError,
  requireAdmin,
  requireManager,
  type FakeRequest,
  type HandleRequest,
} from './FakeRequest';
import { attemptRouting, ENGINE_FAILURE_MESSAGE, getRoutingProgress } from './routing';
import { getReadable } from './visibility';

function getEnabledConfig({ integrations }: FakeRequest, kind: IntegrationKind): Integration['config'] {
  if (!integrations.byKind[kind].enabled) throw createRuleError('integration_disabled');
  return integrations.byKind[kind].config;
}

/** Stores what it is given. Only the server validates settings. */
function saveIntegration(request: FakeRequest, kind: IntegrationKind, body: Schemas['IntegrationUpdate']) {
  requireAdmin(request);
  const stored = request.integrations.byKind[kind];
  if ((body.version ?? stored.version) !== stored.version) {
    throw new ApiError(409, { code: 'version_conflict', detail: 'version is stale', currentRecord: stored });
  }
  const secretNames = listSettingFields(kind)
    .filter((field) => field.input === 'secret')
    .map(getSettingName);
  const storedSecrets = Object.fromEntries(stored.storedSecrets.map((name) => [name, 'set']));
  const entries = Object.entries({ ...stored.config, ...storedSecrets, ...body.config })
    .map(([name, value]) => [name, String(value)])
    .filter(([, value]) => value !== '');
  request.integrations.byKind[kind] = {
    ...stored,
    enabled: body.enabled,
    config: Object.fromEntries(entries.filter(([name]) => !secretNames.includes(name))),
    storedSecrets: entries.flatMap(([name]) => (secretNames.includes(name) ? [name] : [])).sort(),
    version: stored.version + 1,
  };
  return request.integrations.byKind[kind];
}

function testIntegration(request: FakeRequest, kind: IntegrationKind) {
  requireAdmin(request);
  const { integrations, switches, occurredAt } = request;
  const isEngineFailing = kind === 'workflow' && switches.isWorkflowEngineFailing;
  const result = isEngineFailing ? { ok: false, message: ENGINE_FAILURE_MESSAGE } : integrations.testResult;
  const status = { lastStatus: result.message, lastCheckOk: result.ok, lastCheckedAt: occurredAt };
  integrations.byKind[kind] = { ...integrations.byKind[kind], ...status };
  return result;
}

function getFeatures({ integrations: { byKind } }: FakeRequest) {
  const officeConfig = byKind.office.enabled ? byKind.office.config : {};
  return {
    enabledKinds: Object.values(byKind).flatMap(({ kind, enabled }) => (enabled ? [kind] : [])),
    canLogEmail: 'mailboxAddress' in officeConfig,
    canBrowseDocuments: 'webdavUrl' in officeConfig,
  };
}

function updateInboundToken(request: FakeRequest, changes: Partial<Schemas['InboundTokenRead']>) {
  requireAdmin(request);
  return Object.assign(request.integrations.inboundToken, changes);
}

function createComposeLink(request: FakeRequest, opportunityId: string, to: string) {
  const { title } = getReadable(request, 'opportunities', opportunityId);
  const { composeLink, byKind } = request.integrations;
  return (byKind.office.enabled && composeLink) || { url: buildMailtoUrl(to, title), isLogged: false };
}

function listOfficeFiles(request: FakeRequest, path: string) {
  if (!getEnabledConfig(request, 'office').webdavUrl) throw createRuleError('integration_disabled');
  const entries = request.integrations.entriesByDirectory[path];
  if (!entries)
    throw new ApiError(424, { code: 'connector_failed', detail: `no reply is set for "${path}"` });
  return entries;
}

export function createFakeIntegrationsApi(handle: HandleRequest): IntegrationsApi {
  return {
    listIntegrations: () =>
      handle((request) => {
        requireAdmin(request);
        return Object.values(request.integrations.byKind);
      }),
    saveIntegration: (kind, body) => handle((request) => saveIntegration(request, kind, body)),
    testIntegration: (kind) => handle((request) => testIntegration(request, kind)),
    getIntegrationFeatures: () => handle(getFeatures),
    getInboundToken: () => handle((request) => updateInboundToken(request, {})),
    issueInboundToken: (ownerId) =>
      handle((request) => ({
        ...updateInboundToken(request, { ownerId, createdAt: request.occurredAt }),
        token: `qlin_${request.createId()}`,
      })),
    changeInboundOwner: (ownerId) => handle((request) => updateInboundToken(request, { ownerId })),
    revokeInboundToken: () =>
      handle((request) => void updateInboundToken(request, { ownerId: null, createdAt: null })),
    getRoutingProgress: (leadId) => handle((request) => getRoutingProgress(request, leadId)),
    retryRouting: (leadId) =>
      handle((request) => {
        requireManager(request);
        getEnabledConfig(request, 'workflow');
        getRoutingProgress(request, leadId);
        return attemptRouting(request, getReadable(request, 'leads', leadId));
      }),
    createComposeLink: (opportunityId, to) =>
      handle((request) => createComposeLink(request, opportunityId, to)),
    listOfficeFiles: (path) => handle((request) => listOfficeFiles(request, path)),
    getAnalyticsLink: () =>
      handle((request) => {
        requireManager(request);
        return { url: getEnabledConfig(request, 'analytics').url };
      }),
    listPinnedItems: () =>
      handle(({ integrations }) => (integrations.byKind.oa.enabled ? integrations.pinnedItems : [])),
  };
}
