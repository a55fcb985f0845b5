import { screen } from 'expo-router/testing-library';

import { arrangeActivities, type ActivitiesFixture } from '@/dev/testing/arrangeActivities';
import { press, renderApp } from '@/dev/testing/renderApp';
import { moment } from '@/utils/moment';

let team: ActivitiesFixture;

beforeEach(async () => {
  team = await arrangeActivities();
});

describe('the agenda', () => {
  test('it counts own activities by section, and leaves out those of colleagues', async () => {
    await team.createActivity({ dueAt: moment().subtract(2, 'days').toISOString() });
    await team.createActivity({ dueAt: null });
    await team.colleague.api.createRecord('activities', {
      type: 'task',
      subject: 'Quote',
      customerId: team.customer.id,
    });

    await renderApp(team.server, team.rep, '/activities');

    for (const name of ['Overdue, 1', 'Today, 0', 'Upcoming, 1', 'Done, 0']) {
      expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
    }
  });

  test('a card is overdue by the company’s day, not the phone’s', async () => {
    const [{ timeZone }] = team.server.tables.companies.values();
    const dueAt = moment.tz(timeZone).startOf('day').subtract(1, 'minute').toISOString();
    await team.createActivity({ dueAt });

    await renderApp(team.server, team.rep, '/activities?section=overdue');

    expect(screen.getByText(/^Overdue · /)).toBeOnTheScreen();
  });

  test('completing a task can be undone', async () => {
    await team.createActivity({ type: 'task', subject: 'Quote' });
    await renderApp(team.server, team.rep, '/activities');

    await press('Complete: Quote');
    expect(team.listActivities()).toMatchObject([{ done: true }]);

    await press('Undo');
    expect(team.listActivities()).toMatchObject([{ done: false }]);
  });

  test('completing a call needs its outcome', async () => {
    await team.createActivity({ type: 'call', subject: 'Pricing' });
    await renderApp(team.server, team.rep, '/activities');

    await press('Complete: Pricing');
    await press('Complete');
    expect(screen.getByText('Choose how the call went.')).toBeOnTheScreen();

    await press('No answer', 'radio');
    await press('Complete');
    expect(team.listActivities()).toMatchObject([{ done: true, outcome: 'no_answer' }]);
  });

  test('the follow-up to a rep’s meeting stays with the rep when a manager completes it', async () => {
    const meeting = await team.createActivity({ type: 'meeting' });
    await renderApp(team.server, team.manager, `/activities/${meeting.id}`);

    await press('Complete');
    await press('Tomorrow', 'radio');
    await press('Complete');

    expect(team.listActivities()[1]).toMatchObject({ done: false, ownerId: team.rep.id });
  });

  test('a follow-up is saved without a customer that has moved out of reach', async () => {
    const meeting = await team.createActivity({ type: 'meeting' });
    const { id, version } = team.customer;
    await team.admin.api.updateRecord('customers', id, {
      version,
      ownerId: team.southRep.id,
      territoryId: team.southId,
    });
    await renderApp(team.server, team.rep, `/activities/${meeting.id}`);

    await press('Complete');
    await press('Tomorrow', 'radio');
    await press('Complete');

    expect(team.listActivities()[1]).toMatchObject({
      subject: 'Follow up with Borealis Logistics',
      customerId: null,
    });
  });

  test('a planned call dials its customer', async () => {
    const { id, version } = team.customer;
    await team.rep.api.updateRecord('customers', id, { version, phone: '(617) 555-0142' });
    const phone = await team.openActivity({ type: 'call' });
    const openUrl = jest.spyOn(phone.services.links, 'openUrl');

    await press(/555-0142/);

    expect(openUrl).toHaveBeenCalledWith('tel:6175550142');
  });

  test('rescheduling to tomorrow keeps the time of day', async () => {
    const dueAt = moment({ hour: 14, minute: 30 });
    await team.openActivity({ dueAt: dueAt.toISOString() });

    await press('Reschedule');
    await press(/^Tomorrow/);

    expect(team.listActivities()).toMatchObject([{ dueAt: dueAt.add(1, 'day').toISOString() }]);
  });
});
