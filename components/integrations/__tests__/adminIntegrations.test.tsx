import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';

const ENGINE_URL = 'https://engine.example.com/leads';

async function openSavedWorkflow() {
  const company = createFakeCompany();
  await company.admin.api.saveIntegration('workflow', {
    enabled: true,
    config: { url: ENGINE_URL, secret: 'shared' },
  });
  const phone = await renderApp(company.server, company.admin, '/admin/integrations/workflow');
  return { ...company, phone };
}

test('an integration that is saved as on shows so in the list', async () => {
  const { server, admin } = createFakeCompany();
  await renderApp(server, admin, '/admin/integrations');

  await press(/Analytics/);
  fireEvent(screen.getByLabelText('Use this integration'), 'valueChange', true);
  await fillField('Dashboard address', 'https://bi.example.com');
  await press('Save');

  expect(await screen.findByText('On')).toBeOnTheScreen();
  expect(server.integrations.byKind.analytics.config.url).toBe('https://bi.example.com');
});

test('a stored secret shows as set and survives a save', async () => {
  const { server } = await openSavedWorkflow();
  expect(screen.getByText('Saved. Type here only to replace it.')).toBeOnTheScreen();

  await press('Save');

  expect(server.integrations.byKind.workflow).toMatchObject({ version: 2, storedSecrets: ['secret'] });
});

test('Test connection saves the typed settings first', async () => {
  const { server, admin } = createFakeCompany();
  await renderApp(server, admin, '/admin/integrations/workflow');

  await fillField('Webhook address', ENGINE_URL);
  await fillField('Signing secret', 'shared');
  await press('Test connection');

  expect(server.integrations.byKind.workflow).toMatchObject({
    config: { url: ENGINE_URL },
    lastCheckOk: true,
  });
  expect(screen.getByLabelText('Signing secret')).toHaveDisplayValue('');
});

test('Test connection marks the settings that are missing', async () => {
  const { server, admin } = createFakeCompany();
  server.integrations.testResult = { ok: false, message: 'Incomplete.', missingSettings: ['secret'] };
  await renderApp(server, admin, '/admin/integrations/workflow');

  await fillField('Webhook address', ENGINE_URL);
  await press('Test connection');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

test('a failed test stays on screen as the last status', async () => {
  const { server } = await openSavedWorkflow();
  server.switches.isWorkflowEngineFailing = true;

  await press('Test connection');
  await press('Done');

  expect(screen.getByText('Could not reach the engine.')).toBeOnTheScreen();
});

test('a generated secret can be shared and fills the field', async () => {
  const { phone } = await openSavedWorkflow();

  await press('Generate a secret');
  await press('Copy or share');
  await press('Done');

  expect(phone.openedUrls).toEqual([`share:${screen.getByLabelText('Signing secret').props.value}`]);
});

test('after a conflict, saving again keeps the typed settings', async () => {
  const { server, admin } = await openSavedWorkflow();
  await fillField('Header name', 'X-Mine');
  await admin.api.saveIntegration('workflow', { enabled: true, config: { headerName: 'X-Theirs' } });

  await press('Save');
  expect(server.integrations.byKind.workflow.config.headerName).toBe('X-Theirs');
  await press('Save');

  expect(server.integrations.byKind.workflow.config.headerName).toBe('X-Mine');
});

test('after a conflict, Use theirs shows their settings', async () => {
  const { admin } = await openSavedWorkflow();
  await fillField('Header name', 'X-Mine');
  await admin.api.saveIntegration('workflow', { enabled: true, config: { headerName: 'X-Theirs' } });

  await press('Save');
  await press('Use theirs');

  expect(screen.getByLabelText('Header name')).toHaveDisplayValue('X-Theirs');
});

test('a save while offline keeps the typed text', async () => {
  const { server, phone } = await openSavedWorkflow();
  await setOnline(phone, false);

  await fillField('Header name', 'X-Api-Key');
  await press('Save');

  expect(screen.getByLabelText('Header name')).toHaveDisplayValue('X-Api-Key');
  expect(server.integrations.byKind.workflow.version).toBe(1);
});

test('an inbound token is shown once', async () => {
  const { server, admin, rep } = createFakeCompany();
  await renderApp(server, admin, '/admin/integrations/inbound');

  await press(/Owner of new leads/);
  await press('Maya Chen', 'radio');
  await press('Create token');
  expect(screen.getByText(/^qlin_/)).toBeOnTheScreen();
  await press('Done');

  expect(screen.queryByText(/^qlin_/)).toBeNull();
  expect(server.integrations.inboundToken.ownerId).toBe(rep.id);
});

test('revoking the inbound token asks first', async () => {
  const { server, admin, rep } = createFakeCompany();
  await admin.api.issueInboundToken(rep.id);
  await renderApp(server, admin, '/admin/integrations/inbound');

  await press('Revoke');
  expect(server.integrations.inboundToken.ownerId).toBe(rep.id);
  await press('Revoke');

  expect(screen.getByRole('button', { name: 'Create token' })).toBeOnTheScreen();
});
