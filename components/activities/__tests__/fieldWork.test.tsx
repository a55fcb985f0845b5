import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { advanceTime, fillField, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { TEST_POSITION } from '@/dev/testing/visitDevices';
import type { CreatePayload, Customer } from '@/services/api/types';
import { POSITION_TIMEOUT_MS } from '@/services/findPosition';
import { moment } from '@/utils/moment';

let team: ReturnType<typeof createFakeCompany>;
let customer: Customer;

beforeEach(async () => {
  team = createFakeCompany();
  customer = await team.rep.api.createRecord('customers', { name: 'Borealis Logistics' });
});

function createActivity(fields: Partial<CreatePayload<'activities'>> = {}) {
  const defaults = { type: 'visit', subject: 'Site survey', dueAt: new Date().toISOString() } as const;
  return team.rep.api.createRecord('activities', { ...defaults, customerId: customer.id, ...fields });
}

async function openVisit(fields: Partial<CreatePayload<'activities'>> = {}) {
  const visit = await createActivity(fields);
  return renderApp(team.server, team.rep, `/activities/${visit.id}`);
}

const openRunningVisit = () => openVisit({ checkInAt: new Date().toISOString() });
const listServerActivities = () => [...team.server.tables.activities.values()];
const waitForever = () => new Promise<never>(() => undefined);

describe('check-in', () => {
  test('acceptance check 7: without location permission, the visit saves with "location not captured"', async () => {
    const { location } = (await openVisit()).services;
    jest.spyOn(location, 'requestPermission').mockResolvedValue(false);
    jest.spyOn(location, 'hasPermission').mockResolvedValue(false);

    await press('Check in');

    expect(screen.getByText('Location not captured')).toBeOnTheScreen();
    expect(await screen.findByText(/isn’t allowed to use your location/)).toBeOnTheScreen();
    expect(listServerActivities()).toMatchObject([{ checkInAt: expect.any(String), checkInLat: null }]);
  });

  test('the position is saved and shown on the map', async () => {
    await openVisit();

    await press('Check in');

    expect(screen.getByTestId(`map:${TEST_POSITION.latitude},${TEST_POSITION.longitude}`)).toBeOnTheScreen();
    expect(listServerActivities()).toMatchObject([
      { checkInLat: TEST_POSITION.latitude, checkInAccuracy: 12 },
    ]);
  });

  test('the time is saved at once, and the wait for a position ends at the timeout', async () => {
    jest.spyOn((await openVisit()).services.location, 'getPosition').mockImplementation(waitForever);

    await press('Check in');
    expect(listServerActivities()).toMatchObject([{ checkInAt: expect.any(String) }]);
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await advanceTime(POSITION_TIMEOUT_MS);
    expect(screen.getByText('Location not captured')).toBeOnTheScreen();
  });

  test('on a customer, it starts the visit that is planned for today', async () => {
    await createActivity();
    await renderApp(team.server, team.rep, `/customers/${customer.id}`);

    await press('Check in');

    expect(listServerActivities()).toMatchObject([{ subject: 'Site survey', checkInAt: expect.any(String) }]);
  });

  test('on a customer without a planned visit, it creates one', async () => {
    await renderApp(team.server, team.rep, `/customers/${customer.id}`);

    await press('Check in');

    expect(screen.getByText('Unplanned')).toBeOnTheScreen();
    expect(listServerActivities()).toMatchObject([{ type: 'visit', customerId: customer.id }]);
  });
});

describe('a running visit', () => {
  test('check-out needs a result', async () => {
    await openRunningVisit();

    await press('Check out');

    expect(screen.getByText('Write the result before you check out.')).toBeOnTheScreen();
  });

  test('check-out saves the result and plans the follow-up', async () => {
    await openRunningVisit();

    await fillField('Result', 'Both depots are ready.');
    await press('Check out');
    await press('Tomorrow', 'radio');
    await press('Save visit');

    expect(listServerActivities()).toMatchObject([
      { done: true, result: 'Both depots are ready.' },
      { done: false, subject: 'Follow up with Borealis Logistics', customerId: customer.id },
    ]);
  });

  test('the typed result and the photo survive the app being killed behind the camera', async () => {
    const phone = await openRunningVisit();
    jest.spyOn(phone.services.photoPicker, 'pickPhotos').mockImplementation(waitForever);
    jest.spyOn(phone.services.photoPicker, 'recoverPickedPhotos').mockResolvedValue(['file:///late.jpg']);
    await fillField('Result', 'Both depots are ready.');
    await press('Take photo');

    await launchApp(phone);

    expect(await screen.findByDisplayValue('Both depots are ready.')).toBeOnTheScreen();
    expect(listServerActivities()[0].photoUrls).toHaveLength(1);
  });

  test('a denied camera is explained', async () => {
    jest.spyOn((await openRunningVisit()).services.photoPicker, 'pickPhotos').mockResolvedValue('denied');

    await press('Take photo');

    expect(screen.getByText(/You can save the visit without photos/)).toBeOnTheScreen();
  });

  test('only a photo from the camera is saved to the library', async () => {
    const saveToLibrary = jest.spyOn((await openRunningVisit()).services.photoPicker, 'saveToLibrary');

    await press('Take photo');
    await press('Choose photos');

    expect(saveToLibrary.mock.calls).toEqual([['file:///camera.jpg']]);
  });

  test('a refused file is explained, and can be deleted', async () => {
    const phone = await openRunningVisit();
    jest.spyOn(phone.services.photoPicker, 'pickPhotos').mockResolvedValue(['file:///notes.txt']);

    await press('Choose photos');
    expect(screen.getByText('This file isn’t a JPEG, PNG or WebP photo.')).toBeOnTheScreen();
    await press('Review');
    await press('Delete photo');
    await press('Delete');

    expect(screen.queryByRole('button', { name: /^Photo 1/ })).toBeNull();
  });

  test('a visit with three photos made wholly offline arrives intact after a restart', async () => {
    const phone = await renderApp(team.server, team.rep, `/customers/${customer.id}`);
    await setOnline(phone, false);
    await press('Check in');
    for (const buttonName of ['Take photo', 'Take photo', 'Choose photos']) await press(buttonName);
    await fillField('Result', 'Both depots are ready.');
    await press('Check out');
    await press('Save visit');

    await launchApp(phone, '/sync');
    expect(screen.getByText('6 pending')).toBeOnTheScreen();
    await setOnline(phone, true);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    const [visit] = listServerActivities();
    expect(visit).toMatchObject({ done: true, result: 'Both depots are ready.', checkInAccuracy: 12 });
    expect(visit.photoUrls).toHaveLength(3);
  });

  test('signing out erases unsent and downloaded photos', async () => {
    const phone = await openRunningVisit();
    const deletePhoto = jest.spyOn(phone.services.photoFiles, 'deletePhoto');
    const clearDownloads = jest.spyOn(phone.services.photoFiles, 'clearDownloads');
    await setOnline(phone, false);
    await press('Take photo');
    await launchApp(phone, '/profile');

    await press('Sign out');
    await press('Sign out');

    expect(deletePhoto).toHaveBeenCalledTimes(1);
    expect(clearDownloads).toHaveBeenCalledTimes(1);
  });

  test('a colleague can read it, but not check out or change it', async () => {
    const visit = await createActivity({ checkInAt: new Date().toISOString() });

    await renderApp(team.server, team.colleague, `/activities/${visit.id}`);

    expect(screen.getByText('Location not captured')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Check out|More actions/ })).toBeNull();
  });
});

describe('the agenda', () => {
  test('it counts own activities by section, and leaves out those of colleagues', async () => {
    await createActivity({ dueAt: moment().subtract(2, 'days').toISOString() });
    await createActivity({ dueAt: null });
    await team.colleague.api.createRecord('activities', {
      type: 'task',
      subject: 'Quote',
      customerId: customer.id,
    });

    await renderApp(team.server, team.rep, '/activities');

    for (const name of ['Overdue, 1', 'Today, 0', 'Upcoming, 1', 'Done, 0']) {
      expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
    }
  });

  test('completing a task can be undone', async () => {
    await createActivity({ type: 'task', subject: 'Quote' });
    await renderApp(team.server, team.rep, '/activities');

    await press('Complete: Quote');
    expect(listServerActivities()).toMatchObject([{ done: true }]);

    await press('Undo');
    expect(listServerActivities()).toMatchObject([{ done: false }]);
  });

  test('completing a call needs its outcome', async () => {
    await createActivity({ type: 'call', subject: 'Pricing' });
    await renderApp(team.server, team.rep, '/activities');

    await press('Complete: Pricing');
    await press('Complete');
    expect(screen.getByText('Choose how the call went.')).toBeOnTheScreen();

    await press('No answer', 'radio');
    await press('Complete');
    expect(listServerActivities()).toMatchObject([{ done: true, outcome: 'no_answer' }]);
  });

  test('rescheduling to tomorrow keeps the time of day', async () => {
    const dueAt = moment({ hour: 14, minute: 30 });
    await openVisit({ dueAt: dueAt.toISOString() });

    await press('Reschedule');
    await press(/^Tomorrow/);

    expect(listServerActivities()).toMatchObject([{ dueAt: dueAt.add(1, 'day').toISOString() }]);
  });
});

describe('the form', () => {
  test('on a customer, it preselects the only open opportunity', async () => {
    const opportunity = await team.rep.api.createRecord('opportunities', {
      customerId: customer.id,
      title: 'Fleet',
    });
    await renderApp(team.server, team.rep, `/customers/${customer.id}`);

    await press('Plan');
    await fillField('Subject', 'Pricing');
    await press('Save');

    expect(listServerActivities()).toMatchObject([
      { opportunityId: opportunity.id, customerId: customer.id },
    ]);
  });

  test('an activity that is already done is logged at the chosen time', async () => {
    const yesterday = moment().subtract(1, 'day').toISOString();
    await renderApp(team.server, team.rep, '/activities/new');

    await press('Meeting', 'radio');
    await fillField('Subject', 'Demo');
    fireEvent(screen.getByLabelText('Already done'), 'valueChange', true);
    await press(/^When/);
    await fillField('Date picker', yesterday);
    await press('Save');

    expect(listServerActivities()).toMatchObject([{ type: 'meeting', completedAt: yesterday, dueAt: null }]);
  });

  test('an edit sends only what changed', async () => {
    const visit = await createActivity({ notes: 'Gate code 1234' });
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
