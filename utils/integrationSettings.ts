/** The layout of each integration's form. The server validates the values. */
import type { integrations } from '@/locales/en/integrations';
import type { Integration, IntegrationKind } from '@/services/api/integrationsApi';

export type Settings = Record<string, string>;
type SettingId = keyof typeof integrations.settings;
type ChoiceValue = keyof typeof integrations.choices;

export interface SettingField {
  /** Names the field's label and hint. */
  id: SettingId;
  /** The key in the API's `config`, where it differs from `id`. */
  name?: string;
  /** The kind of text input, or the values of a choice with its default first. */
  input: 'url' | 'email' | 'code' | 'integer' | 'secret' | ChoiceValue[];
  isVisible?: (settings: Settings) => boolean;
}

interface SettingSection {
  id: keyof typeof integrations.sections;
  fields: SettingField[];
}

const hasMailbox = (settings: Settings) => Boolean(settings.mailboxAddress || settings.imapHost);
const usesOAuth = (settings: Settings) => hasMailbox(settings) && settings.imapAuthentication === 'oauth';
const usesPassword = (settings: Settings) => hasMailbox(settings) && !usesOAuth(settings);
const isSet = (name: string) => (settings: Settings) => Boolean(settings[name]);
const isOneOf =
  (name: string, ...values: ChoiceValue[]) =>
  (settings: Settings) =>
    values.some((value) => value === settings[name]);

export const SETTING_SECTIONS: Record<IntegrationKind, SettingSection[]> = {
  workflow: [
    {
      id: 'webhook',
      fields: [
        { id: 'webhookUrl', name: 'url', input: 'url' },
        { id: 'signingSecret', name: 'secret', input: 'secret' },
      ],
    },
    {
      id: 'extraHeader',
      fields: [
        { id: 'headerName', input: 'code' },
        { id: 'headerValue', input: 'secret', isVisible: isSet('headerName') },
      ],
    },
  ],
  office: [
    {
      id: 'composer',
      fields: [
        { id: 'composer', input: ['mailto', 'roundcube', 'nextcloud', 'custom'] },
        { id: 'composerUrl', input: 'url', isVisible: isOneOf('composer', 'roundcube', 'nextcloud') },
        { id: 'composeTemplate', input: 'url', isVisible: isOneOf('composer', 'custom') },
      ],
    },
    {
      id: 'mailbox',
      fields: [
        { id: 'mailboxAddress', input: 'email' },
        { id: 'imapHost', input: 'url' },
        { id: 'imapSecurity', input: ['tls', 'starttls', 'none'], isVisible: hasMailbox },
        { id: 'imapPort', input: 'integer', isVisible: hasMailbox },
        { id: 'imapUsername', input: 'code', isVisible: hasMailbox },
        { id: 'imapAuthentication', input: ['password', 'oauth'], isVisible: hasMailbox },
        { id: 'imapPassword', input: 'secret', isVisible: usesPassword },
        { id: 'oauthTokenUrl', input: 'url', isVisible: usesOAuth },
        { id: 'oauthClientId', input: 'code', isVisible: usesOAuth },
        { id: 'oauthClientSecret', input: 'secret', isVisible: usesOAuth },
        { id: 'oauthScope', input: 'code', isVisible: usesOAuth },
      ],
    },
    {
      id: 'documents',
      fields: [
        { id: 'webdavUrl', input: 'url' },
        { id: 'webdavUsername', input: 'code', isVisible: isSet('webdavUrl') },
        { id: 'webdavPassword', input: 'secret', isVisible: isSet('webdavUrl') },
      ],
    },
  ],
  analytics: [
    {
      id: 'dashboard',
      fields: [
        { id: 'analyticsProvider', name: 'provider', input: ['link', 'metabase'] },
        { id: 'dashboardUrl', name: 'url', input: 'url', isVisible: isOneOf('provider', 'link') },
        { id: 'metabaseUrl', name: 'url', input: 'url', isVisible: isOneOf('provider', 'metabase') },
        { id: 'dashboardId', input: 'integer', isVisible: isOneOf('provider', 'metabase') },
        {
          id: 'embeddingSecret',
          name: 'secret',
          input: 'secret',
          isVisible: isOneOf('provider', 'metabase'),
        },
      ],
    },
  ],
  oa: [
    {
      id: 'source',
      fields: [
        { id: 'administrationProvider', name: 'provider', input: ['frappe', 'feed'] },
        { id: 'frappeUrl', name: 'url', input: 'url', isVisible: isOneOf('provider', 'frappe') },
        { id: 'feedUrl', name: 'url', input: 'url', isVisible: isOneOf('provider', 'feed') },
        { id: 'apiKey', input: 'secret', isVisible: isOneOf('provider', 'frappe') },
        { id: 'apiSecret', input: 'secret', isVisible: isOneOf('provider', 'frappe') },
      ],
    },
  ],
};

export function getSettingName(field: SettingField): string {
  return field.name ?? field.id;
}

export function listSettingFields(kind: IntegrationKind): SettingField[] {
  return SETTING_SECTIONS[kind].flatMap((section) => section.fields);
}

export function selectVisibleFields(fields: SettingField[], settings: Settings): SettingField[] {
  return fields.filter((field) => field.isVisible?.(settings) ?? true);
}

/** A value for every field. Secrets start empty, because the server never returns them. */
export function buildFormSettings({ kind, config }: Pick<Integration, 'kind' | 'config'>): Settings {
  return Object.fromEntries(
    listSettingFields(kind).map((field) => {
      const name = getSettingName(field);
      return [name, config[name] ?? (Array.isArray(field.input) ? field.input[0] : '')];
    }),
  );
}

/** A hidden field is cleared. A visible secret that is empty is left out, which keeps the stored one. */
export function buildConfigUpdate(kind: IntegrationKind, settings: Settings): Settings {
  const fields = listSettingFields(kind);
  const config: Settings = Object.fromEntries(fields.map((field) => [getSettingName(field), '']));
  for (const field of selectVisibleFields(fields, settings)) {
    const name = getSettingName(field);
    config[name] = settings[name].trim();
    if (field.input === 'secret' && config[name] === '') delete config[name];
  }
  return config;
}

/** A Standard Webhooks secret. Hexadecimal digits are valid base64, and two UUIDs hold 244 random bits. */
export function generateSigningSecret(createId: () => string): string {
  return `whsec_${(createId() + createId()).replaceAll('-', '')}`;
}
