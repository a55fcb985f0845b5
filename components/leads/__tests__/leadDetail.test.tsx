import { fireEvent, screen } from 'expo-router/testing-library';

import { addNotification } from '@/dev/fake/notifications';
import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { getPathname } from '@/dev/testing/getPathname';
import { createLead } from '@/dev/testing/leads';
import { advanceTime, fillField, launchApp, press, renderApp, setOnline } from '@/dev/testing/renderApp';
import { returnToApp } from '@/dev/testing/returnToApp';
import type { LeadStatus } from '@/utils/leads';

/** Open a lead of the rep on the rep's phone. */
async function openLead(status: LeadStatus, company = createFakeCompany(), dueAt?: string) {
  const { id } = await createLead(company.rep, status, { dueAt });
  const phone = await renderApp(company.server, company.rep, `/leads/${id}`);
  return { ...company, phone, getLead: () => company.server.tables.leads.get(id) };
}

describe('status', () => {
  test('acceptance check 3: Disqualify without a reason shows an error and keeps the status', async () => {
    const { getLead } = await openLead('new');

    await press('Disqualify');
    await press('Disqualify');

    expect(screen.getByText('Choose or type a reason.')).toBeOnTheScreen();
    expect(getLead()).toMatchObject({ status: 'new', version: 1 });
  });

  test('Disqualify stores the chosen reason with the typed details', async () => {
    const { getLead } = await openLead('contacted');

    await press('Disqualify');
    await press('No budget', 'radio');
    await fillField('Details', 'Try in May');
    await press('Disqualify');

    expect(getLead()).toMatchObject({ status: 'disqualified', disqualifyReason: 'No budget: Try in May' });
  });

  test.each([
    ['new', 'Qualify', 'qualified'],
    ['disqualified', 'Reopen', 'new'],
  ] as const)('on a %s lead, %s makes it %s', async (status, label, expectedStatus) => {
    const { getLead } = await openLead(status);

    await press(label);

    expect(getLead()?.status).toBe(expectedStatus);
  });

  test('a converted lead links to its customer and offers no change', async () => {
    await openLead('converted');

    expect(screen.getByRole('button', { name: 'Cobalt Foods' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Disqualify|Log follow-up)$/ })).toBeNull();
  });

  test('Delete asks first, then removes the lead', async () => {
    const { getLead } = await openLead('new');

    await press('More actions');
    await press(/Delete lead/);
    await press('Delete');

    expect(getLead()).toBeUndefined();
  });
});

describe('calls', () => {
  test('returning from a call offers the outcome sheet with nothing preselected', async () => {
    const { phone } = await openLead('new');

    await press('Call');
    expect(phone.openedUrls).toEqual(['tel:2025550101']);
    expect(screen.queryByText('How did the call go?')).toBeNull();
    await returnToApp();

    expect(screen.getByText('How did the call go?')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
  });

  test('saving a call logs it, makes the lead contacted and plans the next follow-up', async () => {
    const { server, getLead } = await openLead('new');
    await press('Call');
    await returnToApp();

    await press('Connected', 'radio');
    await fillField('Note', 'Wants pricing');
    await press('Tomorrow', 'radio');
    await press('Save call');

    expect([...server.tables.activities.values()]).toMatchObject([
      { subject: 'Call with Omar Haddad', outcome: 'connected', result: 'Wants pricing', done: true },
    ]);
    expect(getLead()).toMatchObject({ status: 'contacted', dueAt: expect.any(String) });
  });

  test('a follow-up without a next date keeps the planned one', async () => {
    const { getLead } = await openLead('new', createFakeCompany(), '2099-01-01T09:00:00Z');

    await press('Log follow-up');
    await press('Meeting', 'radio');
    await press('Save');

    expect(getLead()).toMatchObject({ status: 'contacted', dueAt: '2099-01-01T09:00:00Z' });
  });

  test('None clears the planned follow-up', async () => {
    const { getLead } = await openLead('new', createFakeCompany(), '2099-01-01T09:00:00Z');

    await press('Log follow-up');
    await press('Meeting', 'radio');
    await press('None', 'radio');
    await press('Save');

    expect(getLead()?.dueAt).toBeNull();
  });

  test('a typed note survives when routing moves the lead to a colleague', async () => {
    const { server, rep, southRep, getLead } = await openLead('new');
    await press('Log follow-up');
    await fillField('Note', 'Wants pricing');

    server.editTables((draft) => {
      draft.patch('leads', getLead()?.id, { ownerId: southRep.id });
      addNotification(draft, rep.id, { kind: 'lead_routed_away', entity: 'leads', recordId: getLead()?.id });
    });
    await returnToApp();

    expect(screen.getByText('Routed to a colleague', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wants pricing')).toBeOnTheScreen();
  });

  test('the sheet is offered after the system ended the app during the call', async () => {
    const { phone } = await openLead('new');
    await press('Call');

    await launchApp(phone, '/leads');

    expect(screen.getByText('How did the call go?')).toBeOnTheScreen();
  });

  test('a skipped call is not offered again', async () => {
    await openLead('new');
    await press('Call');
    await returnToApp();

    await press('Skip');
    await returnToApp();

    expect(screen.queryByText('How did the call go?')).toBeNull();
  });
});

describe('conversion', () => {
  /** Convert offline, edit the new customer, and reconnect after `creatorKey` has created its duplicate. */
  async function convertIntoDuplicate(creatorKey: 'colleague' | 'southRep') {
    const fixture = await openLead('qualified');
    const customer = await fixture[creatorKey].api.createRecord('customers', { name: 'Cobalt Foods' });
    await setOnline(fixture.phone, false);
    await press('Convert');
    await press('Convert');
    await launchApp(fixture.phone, `${getPathname()}/edit`);
    await fillField('Industry', 'Food');
    await press('Save');
    await launchApp(fixture.phone, `/leads/${fixture.getLead()?.id}`);
    await setOnline(fixture.phone, true);
    await press('Review');
    return { ...fixture, customer };
  }

  test('acceptance check 4: a lead named like a customer is offered the link, and is then converted', async () => {
    const company = createFakeCompany();
    const customer = await company.colleague.api.createRecord('customers', { name: 'omar haddad' });
    const { server, getLead } = await openLead('qualified', company);

    await press('Convert');
    expect(screen.getByRole('radio', { name: /Link to omar haddad/ })).toBeChecked();
    await press('Link and convert');

    expect(getLead()).toMatchObject({ status: 'converted', convertedCustomerId: customer.id });
    expect(server.tables.customers.size).toBe(1);
    expect(getPathname()).toBe(`/customers/${customer.id}`);
  });

  test('a double tap on Convert queues one conversion', async () => {
    const { server, phone } = await openLead('qualified');
    await press('Convert');
    await setOnline(phone, false);

    const button = screen.getByRole('button', { name: 'Convert' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect([...phone.storage.entries.keys()].filter((key) => key.includes(':queue:'))).toHaveLength(1);
    await setOnline(phone, true);
    expect(server.tables.customers.size).toBe(1);
  });

  test('a conversion creates the optional opportunity', async () => {
    const { server, getLead } = await openLead('qualified');
    await press('Convert');

    fireEvent(screen.getByLabelText('Create an opportunity'), 'valueChange', true);
    await fillField('Amount', '1,200.50');
    await press('Convert');

    expect([...server.tables.opportunities.values()]).toMatchObject([
      { id: getLead()?.convertedOpportunityId, title: 'Cobalt Foods', amount: '1200.5' },
    ]);
  });

  test('a hidden match is reported without its owner, and a new customer can still be created', async () => {
    const company = createFakeCompany();
    await company.southRep.api.createRecord('customers', { name: 'Cobalt Foods' });
    const { server } = await openLead('qualified', company);

    await press('Convert');
    expect(await screen.findByText(/Ask a manager/)).toBeOnTheScreen();
    expect(screen.queryByText(/Ravi/)).toBeNull();
    await press('Convert');

    expect(server.tables.customers.size).toBe(2);
  });

  test('linking a queued conversion shows the edit of the new customer as a conflict', async () => {
    const { server, phone, customer, getLead } = await convertIntoDuplicate('colleague');

    await press('Link and convert');
    expect(getLead()?.convertedCustomerId).toBe(customer.id);
    await launchApp(phone, `/customers/${customer.id}`);
    await press('Review');
    await press('Keep mine');

    expect([...server.tables.customers.values()]).toMatchObject([{ id: customer.id, industry: 'Food' }]);
  });

  test('Create anyway sends a queued conversion and the edit that waited for it', async () => {
    const { server } = await convertIntoDuplicate('southRep');

    await press('Create anyway');

    expect([...server.tables.customers.values()]).toMatchObject([{ industry: '' }, { industry: 'Food' }]);
  });

  test('undoing a queued conversion leaves the lead qualified', async () => {
    await convertIntoDuplicate('colleague');

    await press('Don’t convert');
    await press('Don’t convert');

    expect(screen.getByRole('tab', { name: 'Qualified' })).toBeSelected();
  });
});
