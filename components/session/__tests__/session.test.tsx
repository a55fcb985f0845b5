import { screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { advanceTime, fillField, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import type { TestPhone } from '@/dev/testing/testPhone';
import { ApiError } from '@/services/api/ApiError';

const SIGN_IN = 'Sign in with company account';

/** A rep with one cached customer, and an edit of it that waits offline. */
async function setUpPendingEdit() {
  const team = createFakeCompany();
  const customer = await team.rep.api.createRecord('customers', { name: 'Borealis', address: 'Quay Road' });
  const phone = await renderApp(team.server, team.rep, `/customers/${customer.id}/edit`);
  await fillField('Industry', 'Transport');
  await setOnline(phone, false);
  await press('Save');
  const getIndustry = () => team.server.tables.customers.get(customer.id)?.industry;
  return { ...team, customer, phone, getIndustry };
}

async function setUpConflict() {
  const state = await setUpPendingEdit();
  state.server.editTables((draft) =>
    draft.patch('customers', state.customer.id, { industry: 'Food', version: 2 }),
  );
  await setOnline(state.phone, true);
  await launchApp(state.phone, '/sync');
  await press(/Changed by someone else/);
  return state;
}

function getStoredText(phone: TestPhone) {
  return [...phone.storage.entries.values()].join();
}

describe('sign-in', () => {
  test('an account without a membership is told to ask for an invitation', async () => {
    const phone = await renderApp(createFakeCompany().server, null);
    phone.signInEmail = 'stranger@example.com';

    await press(SIGN_IN);

    expect(screen.getByText('Ask your administrator to invite you.')).toBeOnTheScreen();
  });

  test('an unreachable provider is named as the cause', async () => {
    const phone = await renderApp(createFakeCompany().server, null);
    jest
      .spyOn(phone.services.authBrowser, 'openSignInPage')
      .mockResolvedValue('quotaline://auth?error=provider_unavailable');

    await press(SIGN_IN);

    expect(screen.getByText(/sign-in page isn’t answering/)).toBeOnTheScreen();
  });

  test('a 401 opens sign-in, and the queue resumes when the same user is back', async () => {
    const { server, rep, phone, getIndustry } = await setUpPendingEdit();
    server.userIdByToken.clear();
    await setOnline(phone, true);
    phone.signInEmail = rep.email;

    await press(SIGN_IN);

    expect(getIndustry()).toBe('Transport');
  });

  test('another user’s sign-in does not send the paused queue', async () => {
    const { server, colleague, phone, getIndustry } = await setUpPendingEdit();
    server.userIdByToken.clear();
    await setOnline(phone, true);
    phone.signInEmail = colleague.email;

    await press(SIGN_IN);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(getIndustry()).toBe('');
  });

  test('deactivation erases the cache', async () => {
    const { server, rep, phone } = await setUpPendingEdit();
    server.editTables((draft) => draft.patch('users', rep.id, { active: false }));

    await setOnline(phone, true);

    expect(getStoredText(phone)).not.toContain('Quay Road');
  });
});

describe('profile', () => {
  test('sign-out with a pending change asks first, then clears storage', async () => {
    const { phone } = await setUpPendingEdit();
    await launchApp(phone, '/profile');

    await press('Sign out');
    expect(screen.getByText('Sign out with unsent changes?')).toBeOnTheScreen();
    await press('Sign out');

    expect(getStoredText(phone)).not.toContain('Borealis');
  });

  test('the chosen language survives a restart', async () => {
    const { server, rep } = createFakeCompany();
    const phone = await renderApp(server, rep, '/profile');

    await press('Español', 'radio');
    await launchApp(phone, '/profile');

    expect(screen.getByText('Idioma')).toBeOnTheScreen();
  });

  test('a language chosen offline reaches the server on reconnection', async () => {
    const { server, rep } = createFakeCompany();
    const phone = await renderApp(server, rep, '/profile');
    await setOnline(phone, false);

    await press('Español', 'radio');
    await setOnline(phone, true);

    expect(server.languageByUserId.get(rep.id)).toBe('es');
  });
});

describe('failures', () => {
  test('Keep mine saves the user’s value', async () => {
    const { getIndustry } = await setUpConflict();

    await press('Keep mine');

    expect(getIndustry()).toBe('Transport');
  });

  test('Use theirs drops the user’s value', async () => {
    const { getIndustry } = await setUpConflict();

    await press('Use theirs');

    expect(getIndustry()).toBe('Food');
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  test('a refused change keeps its text readable', async () => {
    const { server, phone } = await setUpPendingEdit();
    server.switches.isForbidding = true;
    await setOnline(phone, true);
    await launchApp(phone, '/sync');

    await press(/You don't have access to this record\./);

    expect(screen.getByText('Transport')).toBeOnTheScreen();
  });

  test('a link to a record outside the scope shows the access message', async () => {
    const { server, rep, southRep } = createFakeCompany();
    const customer = await rep.api.createRecord('customers', { name: 'Borealis' });

    await renderApp(server, southRep, `/customers/${customer.id}`);

    expect(screen.getByText("You don't have access to this record.")).toBeOnTheScreen();
  });

  test('an outdated app asks for an update and keeps its queue', async () => {
    const { server, phone } = await setUpPendingEdit();
    jest
      .spyOn(server, 'simulateNetwork')
      .mockRejectedValue(new ApiError(426, { code: 'update_required', detail: '' }));

    await setOnline(phone, true);

    expect(screen.getByText('Update Quotaline')).toBeOnTheScreen();
    expect(getStoredText(phone)).toContain('Transport');
  });

  test('a call that takes 15 seconds ends in the retry snackbar', async () => {
    const { server, rep } = createFakeCompany();
    await renderApp(server, rep, '/sync');
    server.switches.latencyMs = 20_000;

    await press('Sync now');
    await advanceTime(15_000);

    expect(screen.getByText('The server is taking too long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
