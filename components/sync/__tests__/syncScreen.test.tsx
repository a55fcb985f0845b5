import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { advanceTime, fillField, press, renderApp } from '@/dev/testing/renderApp';

async function openPath(path: string): Promise<void> {
  act(() => router.push(path));
  await advanceTime();
}

/** Saves an edit of a customer on which a manager has just performed `managerAction`, and opens the Sync screen. */
async function saveBlockedEdit(managerAction: 'edit' | 'delete') {
  const { server, rep, manager } = createFakeCompany();
  const { id } = await rep.api.createRecord('customers', { name: 'Borealis' });
  await renderApp(server, rep, `/customers/${id}/edit`);
  await fillField('Industry', 'Transport');
  if (managerAction === 'delete') await manager.api.deleteRecord('customers', id, 1);
  else await manager.api.updateRecord('customers', id, { version: 1, industry: 'Food' });
  await press('Save');
  await openPath('/sync');
  return { server, id };
}

test('Use theirs drops the edit and leaves the server’s value', async () => {
  const { server, id } = await saveBlockedEdit('edit');

  await press(/Changed by someone else/);
  await press('Use theirs');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  expect(server.tables.customers.get(id)?.industry).toBe('Food');
});

test('a refused edit keeps its text readable', async () => {
  await saveBlockedEdit('delete');

  await press(/This record no longer exists/);

  expect(screen.getByText('Transport')).toBeOnTheScreen();
});

test('a change that depends on a blocked one says that it waits for a review', async () => {
  const { id } = await saveBlockedEdit('edit');
  await openPath(`/contacts/new?customerId=${id}`);
  await fillField('Name', 'Ines');
  await press('Save');

  await press(/Contact · New/);

  expect(screen.getByText(/once you review the earlier change/)).toBeOnTheScreen();
});

test('the retry snackbar closes once an automatic retry succeeds', async () => {
  const { server, rep } = createFakeCompany();
  await renderApp(server, rep, '/sync');
  server.switches.isOffline = true;
  await press('Sync now');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

  server.switches.isOffline = false;
  await advanceTime(1500);

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
