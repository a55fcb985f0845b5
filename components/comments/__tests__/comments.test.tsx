import { screen } from 'expo-router/testing-library';

import { arrangeVisit, RESULT, sendComment } from '@/dev/testing/arrangeVisit';
import { fillField, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';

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
