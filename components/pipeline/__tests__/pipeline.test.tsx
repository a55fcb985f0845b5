import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { createTestOpportunity, getInstantDaysAgo } from '@/dev/testing/opportunities';
import { advanceTime, fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';

let team: ReturnType<typeof createFakeCompany>;

beforeEach(() => {
  team = createFakeCompany();
});

const getStoredOpportunity = (id: string) => team.server.tables.opportunities.get(id);
const getColumn = (stageName: string) => within(screen.getByLabelText(stageName));

async function moveCard(stageName: string): Promise<void> {
  await press('Move Dock cameras to another stage');
  await press(new RegExp(stageName));
}

describe('board', () => {
  test('acceptance check 5: a card without an amount is refused by Proposal, which highlights the amount', async () => {
    const { id } = await createTestOpportunity(team, 'Discovery', { amount: null });
    await renderApp(team.server, team.rep, '/pipeline');

    await moveCard('Proposal');
    await press('Move');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount to move to Proposal.');
    expect(screen.getByText('This stage needs 2 details. 1 is missing.')).toBeOnTheScreen();
    expect(getStoredOpportunity(id)?.stageId).toBe(team.stageIds.Discovery);
  });

  test('a field that is filled in the checklist moves the card and the totals, also offline', async () => {
    await createTestOpportunity(team, 'Discovery', { amount: null });
    await setOnline(await renderApp(team.server, team.rep, '/pipeline'), false);

    await moveCard('Proposal');
    await fillField('Amount', '18,000');
    await press('Move');

    expect(getColumn('Proposal').getByText('Dock cameras')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Proposal, 1 · $18K' })).toBeOnTheScreen();
  });

  test('a rep who would skip a stage is offered the next one', async () => {
    const { id } = await createTestOpportunity(team);
    await renderApp(team.server, team.rep, '/pipeline');

    await moveCard('Negotiation');
    expect(screen.getByText('Only a manager can skip stages. Move it to Proposal first.')).toBeOnTheScreen();
    await press('Move to Proposal');
    await press('Move');

    expect(getStoredOpportunity(id)?.stageId).toBe(team.stageIds.Proposal);
  });

  test('a manager skips into a stage without requirements at once', async () => {
    const { id } = await createTestOpportunity(team);
    await renderApp(team.server, team.manager, '/pipeline');

    await moveCard('Negotiation');

    expect(getStoredOpportunity(id)?.stageId).toBe(team.stageIds.Negotiation);
  });

  test('a rep sees only their own opportunities', async () => {
    await createTestOpportunity(team, 'Discovery', { ownerId: team.colleague.id });

    await renderApp(team.server, team.rep, '/pipeline');

    expect(screen.getByText('No opportunities yet')).toBeOnTheScreen();
  });

  test('a link presets the stale filter', async () => {
    await createTestOpportunity(team, 'Discovery', { title: 'Fresh' });
    await createTestOpportunity(team, 'Discovery', { occurredAt: getInstantDaysAgo(20) });

    await renderApp(team.server, team.manager, '/pipeline?stale=true');

    expect(screen.getByText(/No activity for \d+ days/)).toBeOnTheScreen();
    expect(screen.queryByText('Fresh')).toBeNull();
  });

  test('a search shows the first column that has a match', async () => {
    await createTestOpportunity(team, 'Discovery', { title: 'Gate readers' });
    await createTestOpportunity(team, 'Negotiation');
    await renderApp(team.server, team.rep, '/pipeline');

    await fillField('Search title or customer', 'dock');

    expect(screen.getByRole('tab', { name: 'Negotiation, 1 · $40K' })).toBeSelected();
  });

  test('a total names what it leaves out', async () => {
    await createTestOpportunity(team);
    await createTestOpportunity(team, 'Discovery', { currency: 'EUR' });

    await renderApp(team.server, team.rep, '/pipeline');

    expect(screen.getByRole('tab', { name: 'Discovery, 2 · $40K' })).toBeOnTheScreen();
    expect(screen.getByText('The total leaves out 1 opportunity in another currency.')).toBeOnTheScreen();
  });
});

describe('a company larger than the working set', () => {
  test('totals and cards come from the server', async () => {
    await createTestOpportunity(team);
    await createTestOpportunity(team, 'Discovery', { title: 'Not cached' });
    team.server.workingSetLimits.opportunities = 1;

    await renderApp(team.server, team.admin, '/pipeline');

    expect(await screen.findByRole('tab', { name: 'Discovery, 2 · $80K' })).toBeOnTheScreen();
    expect(await screen.findByText('Not cached')).toBeOnTheScreen();
  });

  test('the territory filter finds an opportunity whose customer is not cached', async () => {
    const southCustomer = await team.southRep.api.createRecord('customers', { name: 'Cobalt' });
    await createTestOpportunity(team, 'Discovery', { title: 'South deal', customerId: southCustomer.id });
    await createTestOpportunity(team);
    team.server.workingSetLimits.customers = 0;

    await renderApp(team.server, team.admin, `/pipeline?territoryId=${team.northId}`);

    expect(await screen.findByText('Dock cameras')).toBeOnTheScreen();
    expect(screen.queryByText('South deal')).toBeNull();
  });

  test("a rep's totals come from the server when their own records are cut off", async () => {
    await createTestOpportunity(team);
    await createTestOpportunity(team);
    team.server.workingSetLimits.opportunities = 1;

    await renderApp(team.server, team.rep, '/pipeline');

    expect(await screen.findByRole('tab', { name: 'Discovery, 2 · $80K' })).toBeOnTheScreen();
  });

  test("a rep's totals stay live offline, because their own records are all cached", async () => {
    await createTestOpportunity(team);
    await createTestOpportunity(team, 'Discovery', { title: 'Not cached', ownerId: team.colleague.id });
    team.server.workingSetLimits.opportunities = 1;
    await setOnline(await renderApp(team.server, team.rep, '/pipeline'), false);

    await moveCard('Proposal');
    await press('Move');

    expect(screen.getByRole('tab', { name: 'Proposal, 1 · $40K' })).toBeOnTheScreen();
  });
});

describe('stages', () => {
  const listStageNames = async () =>
    (await team.admin.api.listRecords('stages', { sort: 'order' })).items.map(({ name }) => name);

  test('an admin adds a stage with a required field', async () => {
    await renderApp(team.server, team.admin, '/admin/stages');

    await press('New stage');
    await fillField('Name', 'Legal');
    await fillField('Default probability', '90');
    fireEvent(screen.getByLabelText('Products'), 'valueChange', true);
    await press('Save');

    expect(await screen.findByText(/Needs: Products/)).toBeOnTheScreen();
    expect(await listStageNames()).toEqual(['Discovery', 'Proposal', 'Negotiation', 'Legal', 'Won', 'Lost']);
  });

  test('an admin reorders a stage', async () => {
    await renderApp(team.server, team.admin, '/admin/stages');

    await press('Move Negotiation up');

    expect(await listStageNames()).toEqual(['Discovery', 'Negotiation', 'Proposal', 'Won', 'Lost']);
  });

  test('deleting a stage in use moves its opportunities to the chosen stage', async () => {
    const { id } = await createTestOpportunity(team, 'Proposal');
    await renderApp(team.server, team.admin, `/admin/stages/${team.stageIds.Proposal}`);

    await press('Delete stage');
    await press('Negotiation', 'radio');
    await press('Delete');
    await advanceTime();

    expect(getStoredOpportunity(id)?.stageId).toBe(team.stageIds.Negotiation);
    expect(screen.queryByText('Edit stage')).toBeNull();
  });
});
