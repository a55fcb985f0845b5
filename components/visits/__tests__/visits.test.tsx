import { screen } from 'expo-router/testing-library';

import { arrangeActivities, type ActivitiesFixture } from '@/dev/testing/arrangeActivities';
import { advanceTime, fillField, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { TEST_POSITION } from '@/dev/testing/visitDevices';
import { POSITION_TIMEOUT_MS } from '@/services/findPosition';

let team: ActivitiesFixture;

beforeEach(async () => {
  team = await arrangeActivities();
});

const openRunningVisit = () => team.openActivity({ checkInAt: new Date().toISOString() });
const createPendingPromise = () => new Promise<never>(() => undefined);

describe('check-in', () => {
  test('acceptance check 7: without location permission, the visit saves with "location not captured"', async () => {
    const { location } = (await team.openActivity()).services;
    jest.spyOn(location, 'requestPermission').mockResolvedValue(false);
    jest.spyOn(location, 'hasPermission').mockResolvedValue(false);

    await press('Check in');

    expect(screen.getByText('Location not captured')).toBeOnTheScreen();
    expect(await screen.findByText(/isn’t allowed to use your location/)).toBeOnTheScreen();
    expect(team.listActivities()).toMatchObject([{ checkInAt: expect.any(String), checkInLat: null }]);
  });

  test('the position is saved and shown on the map', async () => {
    await team.openActivity();

    await press('Check in');

    expect(screen.getByTestId(`map:${TEST_POSITION.latitude},${TEST_POSITION.longitude}`)).toBeOnTheScreen();
    expect(team.listActivities()).toMatchObject([
      { checkInLat: TEST_POSITION.latitude, checkInAccuracy: 12 },
    ]);
  });

  test('the time is saved at once, and the wait for a position ends at the timeout', async () => {
    jest
      .spyOn((await team.openActivity()).services.location, 'getPosition')
      .mockImplementation(createPendingPromise);

    await press('Check in');
    expect(team.listActivities()).toMatchObject([{ checkInAt: expect.any(String) }]);
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await advanceTime(POSITION_TIMEOUT_MS);
    expect(screen.getByText('Location not captured')).toBeOnTheScreen();
  });

  test('on a customer, it starts the visit that is planned for today', async () => {
    await team.createActivity();
    await renderApp(team.server, team.rep, `/customers/${team.customer.id}`);

    await press('Check in');

    expect(team.listActivities()).toMatchObject([{ subject: 'Site survey', checkInAt: expect.any(String) }]);
  });

  test('on a customer without a planned visit, it creates one', async () => {
    await renderApp(team.server, team.rep, `/customers/${team.customer.id}`);

    await press('Check in');

    expect(screen.getByRole('heading', { name: 'On-site visit' })).toBeOnTheScreen();
    expect(team.listActivities()).toMatchObject([{ type: 'visit', customerId: team.customer.id }]);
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

    expect(team.listActivities()).toMatchObject([
      { done: true, result: 'Both depots are ready.' },
      { done: false, subject: 'Follow up with Borealis Logistics', customerId: team.customer.id },
    ]);
  });

  test('the typed result and the photo survive the app being killed behind the camera', async () => {
    const phone = await openRunningVisit();
    jest.spyOn(phone.services.photoPicker, 'pickPhotos').mockImplementation(createPendingPromise);
    jest.spyOn(phone.services.photoPicker, 'recoverPickedPhotos').mockResolvedValue(['file:///late.jpg']);
    await fillField('Result', 'Both depots are ready.');
    await press('Take photo');

    await launchApp(phone);

    expect(await screen.findByDisplayValue('Both depots are ready.')).toBeOnTheScreen();
    expect(team.listActivities()[0].photoUrls).toHaveLength(1);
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
    const phone = await renderApp(team.server, team.rep, `/customers/${team.customer.id}`);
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
    const [visit] = team.listActivities();
    expect(visit).toMatchObject({ done: true, result: 'Both depots are ready.', checkInAccuracy: 12 });
    expect(visit.photoUrls).toHaveLength(3);
  });

  test('signing out erases unsent and downloaded photos', async () => {
    const phone = await openRunningVisit();
    const deletePhoto = jest.spyOn(phone.services.photoFiles, 'deletePhoto');
    const clearCachedFiles = jest.spyOn(phone.services, 'clearCachedFiles');
    await setOnline(phone, false);
    await press('Take photo');
    await launchApp(phone, '/profile');

    await press('Sign out');
    await press('Sign out');

    expect(deletePhoto).toHaveBeenCalledTimes(1);
    expect(clearCachedFiles).toHaveBeenCalledTimes(1);
  });

  test('its planned time is left out when it was unplanned', async () => {
    const instant = new Date().toISOString();

    await team.openActivity({ dueAt: instant, checkInAt: instant });

    expect(screen.queryByText('Planned')).toBeNull();
  });

  test('a colleague can read it, but not check out or change it', async () => {
    const visit = await team.createActivity({ checkInAt: new Date().toISOString() });

    await renderApp(team.server, team.colleague, `/activities/${visit.id}`);

    expect(screen.getByText('Location not captured')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Check out|More actions/ })).toBeNull();
  });
});

test('a visit that is completed without a check-in says so', async () => {
  await team.openActivity();

  await press('More actions');
  await press('Complete without a check-in');
  await press('Complete');

  expect(screen.getByText('No check-in')).toBeOnTheScreen();
});
