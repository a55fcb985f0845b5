import { createFakeCompany, type TestUser } from './fakeCompany';
import { fillField, launchApp, press } from './renderApp';
import { createTestPhone } from './testPhone';

export const RESULT = 'Both depots are ready.';
export const HOUR_MS = 3_600_000;

/** A company whose rep checked out of a visit an hour ago. */
export async function arrangeVisit() {
  const company = createFakeCompany();
  const { rep, manager } = company;
  const customer = await rep.api.createRecord('customers', { name: 'Borealis Logistics' });
  const instant = new Date(Date.now() - HOUR_MS).toISOString();
  const visit = await rep.api.createRecord('activities', {
    type: 'visit',
    subject: 'Site survey',
    customerId: customer.id,
    checkInAt: instant,
    checkOutAt: instant,
    result: RESULT,
  });
  const mentionUser = (user: TestUser) =>
    manager.api.createRecord('comments', {
      activityId: visit.id,
      text: 'Join the call',
      mentions: [user.id],
    });
  async function launchPermittedApp(user: TestUser, initialUrl = '/more') {
    const phone = createTestPhone(company.server, user.token);
    phone.notifier.isPermitted = true;
    await launchApp(phone, initialUrl);
    return phone;
  }
  return { ...company, customer, visit, mentionUser, launchPermittedApp };
}

export async function sendComment(text: string): Promise<void> {
  await press('Comment on Site survey');
  await fillField('Your comment', text);
  await press('Send');
}
