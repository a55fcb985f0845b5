import { screen } from 'expo-router/testing-library';

import { createFakeCompany, type TestUser } from '@/dev/testing/fakeCompany';
import { createTestOpportunity, getInstantDaysAgo } from '@/dev/testing/opportunities';
import { fillField, press, renderApp, setOnline } from '@/dev/testing/renderApp';

let team: ReturnType<typeof createFakeCompany>;

beforeEach(() => {
  team = createFakeCompany();
});

const getStoredOpportunity = (id: string) => team.server.tables.opportunities.get(id);
const openDetail = (user: TestUser, id: string) => renderApp(team.server, user, `/opportunities/${id}`);
const createProduct = () =>
  team.manager.api.createRecord('products', { code: 'GPS-1', name: 'GPS tracker', unitPrice: '19.99' });

describe('detail', () => {
  test("a rep's offline win queues one move per remaining stage", async () => {
    const { id } = await createTestOpportunity(team, 'Discovery', { amount: null });
    const phone = await openDetail(team.rep, id);
    await setOnline(phone, false);

    await press('Mark won');
    await fillField('Amount', '40000');
    await press('Mark won');
    expect(screen.getByText('Deal won!')).toBeOnTheScreen();
    await setOnline(phone, true);

    const enteredStageNames = [...team.server.tables.stageChanges.values()].map(
      ({ toStageName }) => toStageName,
    );
    expect(enteredStageNames).toEqual(['Proposal', 'Negotiation', 'Won']);
  });

  test('the timeline lists the moves of one win in their order', async () => {
    const { id } = await createTestOpportunity(team);
    await setOnline(await openDetail(team.rep, id), false);

    await press('Mark won');
    await press('Mark won');

    const titles = screen.getAllByText(/^(Moved to|Won \$)/).map(({ props }) => props.children);
    expect(titles).toEqual(['Won $40,000', 'Moved to Negotiation', 'Moved to Proposal']);
  });

  test('the checklist says that its products replace the amount', async () => {
    await createProduct();
    await team.admin.api.updateRecord('stages', team.stageIds.Negotiation, {
      version: 1,
      requiredFields: ['lineItems'],
    });
    await openDetail(team.rep, (await createTestOpportunity(team, 'Proposal')).id);

    await press('Mark won');
    await press('Add a product');
    await press(/GPS tracker/, 'radio');

    expect(screen.getByText('The amount changes from $40,000 to $19.99.')).toBeOnTheScreen();
  });

  test('a manager dates a win in the past', async () => {
    const { id } = await createTestOpportunity(team);
    await openDetail(team.manager, id);

    await press('Mark won');
    await press(/Closed on/);
    await fillField('Date picker', '2024-03-31');
    await press('Mark won');

    expect(getStoredOpportunity(id)?.closedAt).toBe('2024-03-31T16:00:00.000Z');
  });

  test('Lost without a reason is refused', async () => {
    const { id } = await createTestOpportunity(team);
    await openDetail(team.rep, id);

    await press('Mark lost');
    await press('Mark lost');

    expect(screen.getByText('Say why it was lost.')).toBeOnTheScreen();
    expect(getStoredOpportunity(id)?.closedAt).toBeNull();
  });

  test('a lost opportunity reopens in the stage that it left', async () => {
    const { id } = await createTestOpportunity(team, 'Proposal');
    await openDetail(team.rep, id);
    await press('Mark lost');
    await press('No budget', 'radio');
    await press('Mark lost');

    await press('Reopen');
    await press('Reopen');

    expect(getStoredOpportunity(id)).toMatchObject({
      stageId: team.stageIds.Proposal,
      lostReason: null,
      version: 3,
    });
  });

  test('a rep cannot reopen a win of an earlier month', async () => {
    const { id } = await createTestOpportunity(team, 'Won', { occurredAt: getInstantDaysAgo(40) });

    await openDetail(team.rep, id);

    expect(screen.getByText(/closed in an earlier month/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });

  test("a colleague's opportunity is read-only", async () => {
    const { id } = await createTestOpportunity(team);

    await openDetail(team.colleague, id);

    expect(screen.getByText('Only Maya Chen or a manager can change this opportunity.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark won' })).toBeNull();
  });

  test('a deletion asks first, then leaves the screen', async () => {
    const { id } = await createTestOpportunity(team);
    await openDetail(team.rep, id);

    await press('More actions');
    await press(/Delete/);
    await press('Delete');

    expect(getStoredOpportunity(id)).toBeUndefined();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('the probability is edited in place', async () => {
    const { id } = await createTestOpportunity(team);
    await openDetail(team.rep, id);

    await press('Probability: 20%');
    await fillField('Probability', '35');
    await press('Save');

    expect(getStoredOpportunity(id)?.probability).toBe(35);
  });
});

describe('form', () => {
  test('the amount of a new opportunity is the total of its products', async () => {
    await createProduct();
    const customer = await team.rep.api.createRecord('customers', { name: 'Borealis' });
    await renderApp(team.server, team.rep, `/opportunities/new?customerId=${customer.id}`);

    await fillField('Title', 'Fleet tracking');
    await press('Add a product');
    await press(/GPS tracker/, 'radio');
    await fillField('Quantity', '3');
    await press('Save');

    expect([...team.server.tables.opportunities.values()]).toMatchObject([
      { amount: '59.97', probability: 20 },
    ]);
  });

  test('a field that the current stage requires cannot be cleared', async () => {
    const { id } = await createTestOpportunity(team, 'Proposal');
    await renderApp(team.server, team.rep, `/opportunities/${id}/edit`);

    await fillField('Amount', '');
    await press('Save');

    expect(screen.getByText('This stage needs it.')).toBeOnTheScreen();
    expect(getStoredOpportunity(id)?.version).toBe(1);
  });
});

describe('products', () => {
  test('a rep finds a product by its code, and cannot edit it', async () => {
    await createProduct();
    await renderApp(team.server, team.rep, '/products');

    await fillField('Search name or code', 'gps-1');
    await press(/GPS tracker/);

    expect(screen.getByText('Unit price')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('a code that is taken is refused under its field', async () => {
    await createProduct();
    await renderApp(team.server, team.manager, '/products/new');

    await fillField('Code', 'gps-1');
    await press('Save');

    expect(screen.getByText('Another product has this code.')).toBeOnTheScreen();
  });

  test('a manager deactivates a product', async () => {
    const { id } = await createProduct();
    await renderApp(team.server, team.manager, `/products/${id}`);

    await press('Deactivate');
    await press('Deactivate');

    expect(team.server.tables.products.get(id)?.active).toBe(false);
  });
});
