import { randomUUID } from 'node:crypto';

import { buildConfigUpdate, buildFormSettings, generateSigningSecret } from '../integrationSettings';

const metabaseSettings = buildFormSettings({
  kind: 'analytics',
  config: { provider: 'metabase', url: 'https://bi.example.com', dashboardId: '7' },
});

test('a blank form starts with the default of each choice', () => {
  expect(buildFormSettings({ kind: 'oa', config: {} })).toEqual({
    provider: 'frappe',
    url: '',
    apiKey: '',
    apiSecret: '',
  });
});

test('an untouched secret is left out of the update', () => {
  expect(buildConfigUpdate('analytics', metabaseSettings)).toEqual({
    provider: 'metabase',
    url: 'https://bi.example.com',
    dashboardId: '7',
  });
});

test('hidden fields are cleared, secrets included', () => {
  expect(buildConfigUpdate('analytics', { ...metabaseSettings, provider: 'link' })).toEqual({
    provider: 'link',
    url: 'https://bi.example.com',
    dashboardId: '',
    secret: '',
  });
});

test('a generated secret holds a 48-byte key in base64', () => {
  const [prefix, encodedKey] = generateSigningSecret(randomUUID).split('_');

  expect([prefix, Buffer.from(encodedKey, 'base64').length]).toEqual(['whsec', 48]);
});
