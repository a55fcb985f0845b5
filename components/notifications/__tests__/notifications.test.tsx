import { act, fireEvent, screen } from 'expo-router/testing-library';

import { arrangeVisit, HOUR_MS, RESULT, sendComment } from '@/dev/testing/arrangeVisit';
import { advanceTime, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { returnToApp } from '@/dev/testing/returnToApp';
import { pollNotifications } from '@/stores/pollNotifications';

describe('notifications', () => {
  test('the background poll shows a mention once, and the app does not repeat it', async () => {
    const { rep, mentionUser, launchPermittedApp } = await arrangeVisit();
    const phone = await launchPermittedApp(rep);
    screen.unmount();
    await mentionUser(rep);

    await pollNotifications(phone.services);
    await pollNotifications(phone.services);
    expect(phone.notifier.shown).toMatchObject([
      { title: 'Dana Kim mentioned you', body: 'Site survey: Join the call' },
    ]);
    await launchApp(phone, '/more');

    expect(phone.notifier.shown).toHaveLength(1);
  });

  test('the background poll erases a deactivated user’s cache', async () => {
    const { server, rep, launchPermittedApp } = await arrangeVisit();
    const phone = await launchPermittedApp(rep);
    screen.unmount();
    server.editTables((draft) => draft.patch('users', rep.id, { active: false }));

    await pollNotifications(phone.services);

    expect([...phone.storage.entries.values()].join()).not.toContain(RESULT);
  });

  test('a press opens the record from a cold start and marks the notification read', async () => {
    const { server, rep, mentionUser, launchPermittedApp } = await arrangeVisit();
    const phone = await launchPermittedApp(rep);
    screen.unmount();
    await mentionUser(rep);
    await pollNotifications(phone.services);

    phone.notifier.press(phone.notifier.shown[0]);
    await launchApp(phone);

    expect(screen.getByRole('heading', { name: 'Site survey' })).toBeOnTheScreen();
    expect([...server.tables.notifications.values()]).toMatchObject([{ readAt: expect.any(String) }]);
  });

  test('a press opens its record only after an open sheet has closed', async () => {
    const { rep, mentionUser, launchPermittedApp } = await arrangeVisit();
    const phone = await launchPermittedApp(rep, '/leads');
    await mentionUser(rep);
    await pollNotifications(phone.services);
    await press('Filters');

    act(() => phone.notifier.press(phone.notifier.shown[0]));
    await advanceTime();
    expect(screen.queryByText(RESULT)).toBeNull();
    await press('Show results');

    expect(screen.getByRole('heading', { name: 'Site survey' })).toBeOnTheScreen();
  });

  test('opening an activity marks its notifications read', async () => {
    const { server, rep, mentionUser } = await arrangeVisit();
    await mentionUser(rep);
    await renderApp(server, rep, '/feed');

    fireEvent.press(screen.getByText(RESULT));
    await advanceTime();

    expect([...server.tables.notifications.values()]).toMatchObject([{ readAt: expect.any(String) }]);
  });

  test('a mention that arrives while its activity is open stays unread', async () => {
    const { server, rep, visit, mentionUser } = await arrangeVisit();
    await renderApp(server, rep, `/activities/${visit.id}`);

    await mentionUser(rep);
    await returnToApp();

    expect(screen.getByText('Join the call')).toBeOnTheScreen();
    expect([...server.tables.notifications.values()]).toMatchObject([{ readAt: null }]);
  });

  test('marking all as read empties the Unread filter and the phone’s tray', async () => {
    const { rep, mentionUser, launchPermittedApp } = await arrangeVisit();
    await mentionUser(rep);
    await mentionUser(rep);
    const phone = await launchPermittedApp(rep, '/notifications');
    expect(phone.notifier.displayed).toHaveLength(2);

    await press('Mark all as read');
    await press('Unread', 'radio');

    expect(screen.getByText('You’re up to date')).toBeOnTheScreen();
    expect(phone.notifier.displayed).toEqual([]);
  });

  test('reading a notification that was withdrawn meanwhile blocks no change', async () => {
    const { server, colleague, customer, southId, mentionUser } = await arrangeVisit();
    await mentionUser(colleague);
    const phone = await renderApp(server, colleague, '/notifications');
    await setOnline(phone, false);
    await press('Mark all as read');

    server.editTables((draft) => draft.patch('customers', customer.id, { territoryId: southId }));
    await setOnline(phone, true);

    await launchApp(phone, '/more');
    expect(screen.getByText('0 pending')).toBeOnTheScreen();
  });

  test('the permission is asked once, after the first comment', async () => {
    const { server, manager } = await arrangeVisit();
    const phone = await renderApp(server, manager, '/feed');
    phone.notifier.willPermit = false;
    expect(phone.notifier.promptCount).toBe(0);

    await sendComment('First');
    await launchApp(phone, '/feed');
    await sendComment('Second');

    expect(phone.notifier.promptCount).toBe(1);
  });

  test('a denied permission shows a banner until it is granted in the settings', async () => {
    const { server, rep } = await arrangeVisit();
    const phone = await renderApp(server, rep, '/notifications');
    phone.notifier.willPermit = false;

    await press('Turn on alerts');
    expect(screen.getByText('Alerts and reminders are off on this phone.')).toBeOnTheScreen();
    phone.notifier.isPermitted = true;
    await returnToApp();

    expect(screen.queryByText('Alerts and reminders are off on this phone.')).toBeNull();
  });

  test('a due lead has a reminder until sign-out', async () => {
    const { rep, launchPermittedApp } = await arrangeVisit();
    const dueAt = new Date(Date.now() + HOUR_MS).toISOString();
    const lead = await rep.api.createRecord('leads', { name: 'Omar Haddad', dueAt });
    const phone = await launchPermittedApp(rep, '/profile');
    await advanceTime(1000);
    expect(phone.notifier.reminders).toMatchObject([
      { title: 'Follow up with Omar Haddad', path: `/leads/${lead.id}`, timestamp: Date.parse(dueAt) },
    ]);

    await press('Sign out');

    expect(phone.notifier.reminders).toEqual([]);
  });
});
