import { createContractTeam } from '../createContractTeam';

test('the summary leaves out and names other currencies', async () => {
  const { rep } = await createContractTeam();
  const { id: customerId } = await rep.api.createRecord('customers', { name: 'Borealis' });
  await rep.api.createRecord('opportunities', { customerId, title: 'Fleet', amount: '100.25' });
  await rep.api.createRecord('opportunities', { customerId, title: 'Depot', amount: '70', currency: 'EUR' });

  const summary = await rep.api.getCustomerSummary(customerId);

  expect(summary).toMatchObject({ openAmount: '100.25', excludedCount: 1, excludedCurrencies: ['EUR'] });
});

test('a merge moves an opportunity to the survivor as an edit', async () => {
  const { rep, manager } = await createContractTeam();
  const survivor = await rep.api.createRecord('customers', { name: 'Borealis' });
  const duplicate = await rep.api.createRecord('customers', { name: 'Borealis Ltd' });
  const { id } = await rep.api.createRecord('opportunities', { customerId: duplicate.id, title: 'Fleet' });

  await manager.api.mergeCustomers(survivor.id, {
    version: 1,
    duplicateId: duplicate.id,
    duplicateVersion: 1,
  });

  await expect(rep.api.getRecord('opportunities', id)).resolves.toMatchObject({
    customerId: survivor.id,
    customerName: 'Borealis',
    version: 2,
  });
});

test("the overview holds a customer's contacts and opportunities", async () => {
  const { rep } = await createContractTeam();
  const { id: customerId } = await rep.api.createRecord('customers', { name: 'Borealis' });
  await rep.api.createRecord('contacts', { customerId, name: 'Ines Duarte' });
  await rep.api.createRecord('opportunities', { customerId, title: 'Fleet' });

  await expect(rep.api.getCustomerOverview(customerId)).resolves.toMatchObject({
    customer: { name: 'Borealis' },
    contacts: { items: [{ name: 'Ines Duarte' }] },
    opportunities: { items: [{ title: 'Fleet' }] },
  });
});
