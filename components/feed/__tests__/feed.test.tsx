import { screen } from 'expo-router/testing-library';

import { arrangeVisit, RESULT } from '@/dev/testing/arrangeVisit';
import { advanceTime, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';

describe('feed', () => {
  test('a filter shows only its entries', async () => {
    const { server, manager, rep, customer, stageIds } = await arrangeVisit();
    const { id, version } = await rep.api.createRecord('opportunities', {
      customerId: customer.id,
      title: 'Fleet',
    });
    await rep.api.updateRecord('opportunities', id, { version, stageId: stageIds.Lost, lostReason: 'Price' });
    await renderApp(server, manager, '/feed');

    await press('Stages', 'radio');

    expect(screen.getByText(/^Lost Fleet/)).toBeOnTheScreen();
    expect(screen.queryByText(RESULT)).toBeNull();
  });

  test('an entry that the truncated cache lacks is fetched, and stays readable offline', async () => {
    const { server, manager } = await arrangeVisit();
    server.workingSetLimits.activities = 0;
    const phone = await renderApp(server, manager, '/feed');
    await advanceTime();
    await setOnline(phone, false);

    await launchApp(phone, '/feed');

    expect(screen.getByText(RESULT)).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  });

  test('a signal brings a colleague’s comment to the open feed', async () => {
    const { server, rep, mentionUser } = await arrangeVisit();
    server.switches.isSignalling = true;
    await renderApp(server, rep, '/feed');
    await advanceTime(1000);

    await mentionUser(rep);
    await advanceTime(300);

    expect(screen.getByText('Join the call')).toBeOnTheScreen();
  });

  test('a deactivated user’s socket leads to the sign-in screen', async () => {
    const { server, rep } = await arrangeVisit();
    server.switches.isSignalling = true;
    await renderApp(server, rep, '/feed');
    await advanceTime(1000);

    server.editTables((draft) => draft.patch('users', rep.id, { active: false }));
    await advanceTime(300);

    expect(screen.getByRole('button', { name: 'Sign in with company account' })).toBeOnTheScreen();
  });
});
