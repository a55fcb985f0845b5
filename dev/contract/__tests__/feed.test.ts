import type { Activity } from '@/services/api/types';

import type { TestTeam } from '../../testing/fakeCompany';
import { createContractTeam } from '../createContractTeam';

let team: TestTeam;
let call: Activity;

beforeEach(async () => {
  team = await createContractTeam();
  const customer = await team.rep.api.createRecord('customers', { name: 'Borealis' });
  const fields = { type: 'call' as const, subject: 'Pricing', done: true, customerId: customer.id };
  call = await team.rep.api.createRecord('activities', fields);
});

function addComment(text: string, mentions: string[] = []) {
  return team.manager.api.createRecord('comments', { activityId: call.id, text, mentions });
}

test('the mentionable users are the readers of the activity', async () => {
  const users = await team.rep.api.listMentionableUsers(call.id);

  expect(users.map(({ displayName }) => displayName)).toEqual([
    'Alex Silva',
    'Dana Kim',
    'Maya Chen',
    'Tom Okafor',
  ]);
});

test('a mention of a user who cannot read the activity is refused', async () => {
  await expect(addComment('Look', [team.southRep.id])).rejects.toMatchObject({
    status: 422,
    code: 'mention_not_allowed',
  });
});

test('a comment notifies the mentioned user and the owner', async () => {
  await addComment('Look', [team.colleague.id]);

  const values = {
    actorId: team.manager.id,
    recordId: call.id,
    subject: 'Pricing',
    excerpt: 'Look',
    readAt: null,
  };
  expect((await team.colleague.api.listRecords('notifications')).items).toMatchObject([
    { kind: 'mention', ...values },
  ]);
  expect((await team.rep.api.listRecords('notifications')).items).toMatchObject([
    { kind: 'comment', ...values },
  ]);
});

test('a notification is marked read whatever its version', async () => {
  await addComment('Look');
  const [{ id }] = (await team.rep.api.listRecords('notifications')).items;
  await team.rep.api.markNotificationsRead([id]);

  await team.rep.api.updateRecord('notifications', id, { version: 1, readAt: new Date().toISOString() });

  expect((await team.rep.api.listRecords('notifications', { isRead: false })).items).toEqual([]);
});

test('a notification is hidden once its record is unreadable', async () => {
  await addComment('Look', [team.colleague.id]);
  const { id, version } = await team.admin.api.getRecord('customers', String(call.customerId));

  await team.admin.api.updateRecord('customers', id, { version, territoryId: team.southId });

  expect((await team.colleague.api.listRecords('notifications')).items).toEqual([]);
});

test('the feed pages newest first, with each activity’s comments', async () => {
  const comment = await addComment('Look');
  const occurredAt = new Date(Date.now() - 60_000).toISOString();
  const task = await team.rep.api.createRecord('activities', {
    type: 'task',
    subject: 'Quote',
    done: true,
    occurredAt,
  });

  const firstPage = await team.manager.api.listFeedItems({ limit: 1 });
  const lastPage = await team.manager.api.listFeedItems({ limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ id: call.id, latestComments: [comment], commentCount: 1 }]);
  expect(lastPage).toMatchObject({ items: [{ id: task.id, stageChange: null }], nextCursor: null });
});

test('the mentions filter holds only the activities that mention the caller', async () => {
  await addComment('Look', [team.colleague.id]);

  expect((await team.colleague.api.listFeedItems({ filter: 'mentions' })).items).toMatchObject([
    { id: call.id },
  ]);
  expect((await team.rep.api.listFeedItems({ filter: 'mentions' })).items).toEqual([]);
});
