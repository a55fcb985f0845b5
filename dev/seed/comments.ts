import moment from 'moment-timezone';

import { getData, type SignedInUser } from '../client/signIn';
import type { DemoCompany } from './seedCompany';

const MINUTES_BETWEEN_COMMENTS = 25;

/** Seeding assigns dozens of records at once, which no real inbox would show as unread. */
async function markAssignmentsRead({ api }: SignedInUser): Promise<void> {
  const { items } = await getData(
    api.GET('/notifications', { params: { query: { kind: ['reassignment'], limit: 200 } } }),
  );
  await getData(api.POST('/notifications/read', { body: { ids: items.map(({ id }) => id) } }));
}

export async function seedComments({ admin, manager, rep, colleague }: DemoCompany): Promise<void> {
  await Promise.all([manager, rep, colleague].map(markAssignmentsRead));
  const feed = await getData(admin.api.GET('/feed', { params: { query: { filter: 'visits', limit: 50 } } }));
  // prettier-ignore
  const commentRows = [
    ['Pilot review', manager, [], 'Strong result. Put the 18% on the first page of the quote.'],
    ['Pilot review', colleague, [rep], '@Maya Chen could I borrow those figures for Kestrel?'],
    ['Pilot review', rep, [colleague, manager], '@Tom Okafor of course. @Dana Kim the quote goes out on Friday.'],
    ['Gate survey', manager, [], 'Hold the price, and offer the second antenna at cost.'],
    ['Depot inspection', manager, [rep], '@Maya Chen ask to join the finance call, and bring the payback sheet.'],
  ] as const;

  for (const [index, [subject, author, mentionedUsers, text]] of commentRows.entries()) {
    const visit = feed.items.find((item) => item.activity?.subject === subject);
    if (!visit) throw new Error(`the feed has no visit with the subject "${subject}"`);
    const body = {
      activityId: visit.id,
      text,
      mentions: mentionedUsers.map((user) => user.id),
      occurredAt: moment(visit.occurredAt)
        .add((index + 1) * MINUTES_BETWEEN_COMMENTS, 'minutes')
        .toISOString(),
    };
    await getData(author.api.POST('/comments', { body }));
  }
}
