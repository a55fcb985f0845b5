import { screen } from 'expo-router/testing-library';

import { createFakeCompany, type TestUser } from '@/dev/testing/fakeCompany';
import { advanceTime, fillField, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { returnToApp } from '@/dev/testing/returnToApp';
import { createTestPhone } from '@/dev/testing/testPhone';
import { pollNotifications } from '@/stores/pollNotifications';

const RESULT = 'Both depots are ready.';
const HOUR_MS = 3_600_000;

async function arrangeVisit() {
  const company = createFakeCompany();
  const { rep, manager } = company;
  const customer = await rep.api.createRecord('customers', { name: 'Borealis Logistics' });
  const instant = new Date(Date.now() - HOUR_MS).toISOString();
  const visit = await rep.api.createRecord('activities', {
    type: 'visit',
    subject: 'Site survey',
    customerId: customer.id,
    checkInAt: instant,
    checkOutAt: instant,
    result: RESULT,
  });
  const mentionUser = (user: TestUser) =>
    manager.api.createRecord('comments', {
      activityId: visit.id,
      text: 'Join the call',
      mentions: [user.id],
    });
  async function launchPermittedApp(user: TestUser, initialUrl = '/more') {
    const phone = createTestPhone(company.server, user.token);
    phone.notifier.isPermitted = true;
    await launchApp(phone, initialUrl);
    return phone;
  }
  return { ...company, customer, visit, mentionUser, launchPermittedApp };
}

async function sendComment(text: string): Promise<void> {
  await press('Comment on Site survey');
  await fillField('Your comment', text);
  await press('Send');
}

describe('comments', () => {
  test('acceptance check 8: a manager mentions the rep, who sees a notification and the comment', async () => {
    const { server, manager, rep, launchPermittedApp } = await arrangeVisit();
    await renderApp(server, manager, '/feed');
    expect(screen.getByText(RESULT)).toBeOnTheScreen();
    await press('Comment on Site survey');
    await fillField('Your comment', 'Good work @ma');
    await press('Mention Maya Chen');
    await press('Send');

    const repPhone = await launchPermittedApp(rep, '/notifications');
    expect(repPhone.notifier.shown).toMatchObject([{ title: 'Dana Kim mentioned you' }]);
    await press(/Dana Kim mentioned you/);

    expect(screen.getByRole('heading', { name: 'Site survey' })).toBeOnTheScreen();
    expect(screen.getByText('Good work @Maya Chen')).toBeOnTheScreen();
  });

  test('the picker offers only colleagues who can read the activity', async () => {
    const { server, manager } = await arrangeVisit();
    await renderApp(server, manager, '/feed');
    await press('Comment on Site survey');

    await press('Mention someone');

    const labels = screen
      .getAllByRole('button', { name: /^Mention / })
      .map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Mention Maya Chen', 'Mention Alex Silva', 'Mention Tom Okafor']);
  });

  test('a mention written offline survives a restart and arrives on reconnection', async () => {
    const { server, manager, colleague } = await arrangeVisit();
    const phone = await renderApp(server, manager, '/feed');
    await setOnline(phone, false);
    await sendComment('@Tom Okafor join us');

    await launchApp(phone, '/feed');
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    await setOnline(phone, true);

    expect([...server.tables.comments.values()]).toMatchObject([{ mentions: [colleague.id] }]);
  });

  test('saving a comment whose mention was refused sends it without that mention', async () => {
    const { server, manager, customer, southId, visit } = await arrangeVisit();
    const phone = await renderApp(server, manager, '/feed');
    await setOnline(phone, false);
    await sendComment('@Tom Okafor join us');
    server.editTables((draft) => draft.patch('customers', customer.id, { territoryId: southId }));
    await setOnline(phone, true);
    await launchApp(phone, `/activities/${visit.id}`);
    expect(screen.getByText(/can no longer see this activity/)).toBeOnTheScreen();

    await press('Edit or delete your comment');
    await press('Edit comment');
    await press('Save');

    expect([...server.tables.comments.values()]).toMatchObject([
      { text: '@Tom Okafor join us', mentions: [] },
    ]);
  });

  test('an empty comment shows an error and is not sent', async () => {
    const { server, manager } = await arrangeVisit();
    await renderApp(server, manager, '/feed');

    await sendComment('  ');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(server.tables.comments.size).toBe(0);
  });

  test('cancelling asks first, and keeps the text', async () => {
    const { server, manager } = await arrangeVisit();
    await renderApp(server, manager, '/feed');
    await press('Comment on Site survey');
    await fillField('Your comment', 'Half a thought');

    await press('Cancel');
    await press('Keep editing');

    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Half a thought');
  });

  test('the author edits a comment', async () => {
    const { server, manager, rep, visit, mentionUser } = await arrangeVisit();
    await mentionUser(rep);
    await renderApp(server, manager, `/activities/${visit.id}`);

    await press('Edit or delete your comment');
    await press('Edit comment');
    await fillField('Your comment', 'Skip the call');
    await press('Save');

    expect([...server.tables.comments.values()]).toMatchObject([{ text: 'Skip the call', mentions: [] }]);
  });

  test('the author deletes a comment', async () => {
    const { server, manager, rep, visit, mentionUser } = await arrangeVisit();
    await mentionUser(rep);
    await renderApp(server, manager, `/activities/${visit.id}`);

    await press('Edit or delete your comment');
    await press('Delete comment');
    await press('Delete');

    expect(server.tables.comments.size).toBe(0);
  });
});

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
