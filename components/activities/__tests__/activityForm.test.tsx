import { fireEvent, screen } from 'expo-router/testing-library';

import { arrangeActivities, type ActivitiesFixture } from '@/dev/testing/arrangeActivities';
import type { TestUser } from '@/dev/testing/fakeCompany';
import { fillField, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { moment } from '@/utils/moment';

let team: ActivitiesFixture;

beforeEach(async () => {
  team = await arrangeActivities();
});

async function logActivity(user: TestUser, typeLabel: string, completedAt: string): Promise<void> {
  await renderApp(team.server, user, '/activities/new');
  await press(typeLabel, 'radio');
  await fillField('Subject', 'Demo');
  fireEvent(screen.getByLabelText('Already done'), 'valueChange', true);
  await press(/^When/);
  await fillField('Date picker', completedAt);
  await press('Save');
}

describe('the form', () => {
  test('on a customer, it preselects the only open opportunity', async () => {
    const opportunity = await team.rep.api.createRecord('opportunities', {
      customerId: team.customer.id,
      title: 'Fleet',
    });
    await renderApp(team.server, team.rep, `/customers/${team.customer.id}`);

    await press('Plan');
    await fillField('Subject', 'Pricing');
    await press('Save');

    expect(team.listActivities()).toMatchObject([
      { opportunityId: opportunity.id, customerId: team.customer.id },
    ]);
  });

  test('an activity that is already done is logged at the chosen time', async () => {
    const yesterday = moment().subtract(1, 'day').toISOString();

    await logActivity(team.rep, 'Meeting', yesterday);

    expect(team.listActivities()).toMatchObject([{ type: 'meeting', completedAt: yesterday, dueAt: null }]);
  });

  test.each([
    [1, /Choose a time that has passed/],
    [-15, /Choose a time in the last 14 days/],
  ])('a rep’s completion time %d days from now is refused', async (dayCount, expectedMessage) => {
    await logActivity(team.rep, 'Meeting', moment().add(dayCount, 'days').toISOString());

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(team.listActivities()).toEqual([]);
  });

  test('a manager logs an activity from more than 14 days ago', async () => {
    const completedAt = moment().subtract(15, 'days').toISOString();

    await logActivity(team.manager, 'Meeting', completedAt);

    expect(team.listActivities()).toMatchObject([{ completedAt }]);
  });

  test('a logged call needs its outcome', async () => {
    await logActivity(team.rep, 'Call', moment().subtract(1, 'hour').toISOString());

    expect(screen.getByText('Choose how the call went.')).toBeOnTheScreen();
  });

  test('an edit sends only what changed', async () => {
    const visit = await team.createActivity({ notes: 'Gate code 1234' });
    const phone = await renderApp(team.server, team.rep, `/activities/${visit.id}/edit`);
    await setOnline(phone, false);

    await fillField('Subject', 'Depot survey');
    await press('Save');
    await launchApp(phone, '/sync');
    await press(/Site survey/);

    expect(screen.getByText('Depot survey')).toBeOnTheScreen();
    expect(screen.queryByText('Gate code 1234')).toBeNull();
  });
});
