import { allowDuplicateCustomer, linkExistingCustomer } from '../conversions';
import type { PendingChange } from '../pendingChange';

function buildChange(values: Partial<PendingChange>): PendingChange {
  const defaults = {
    id: 'later',
    entity: 'activities',
    op: 'create',
    recordId: 'activity',
    payload: {},
    baseVersion: 1,
    status: 'pending',
  };
  return { ...defaults, ...values } as PendingChange;
}

const conversion = buildChange({
  id: 'conversion',
  entity: 'leads',
  op: 'convert',
  recordId: 'lead',
  payload: { customer: { id: 'new-customer' }, contactId: 'contact', opportunity: { id: 'opportunity' } },
  status: 'blocked',
  refusal: { status: 409, body: { code: 'duplicate_customer', detail: '' } },
});

function linkWith(...laterChanges: PendingChange[]): PendingChange[] {
  return linkExistingCustomer([conversion, ...laterChanges], conversion.id, 'existing');
}

test('linking replaces the new customer and keeps the opportunity', () => {
  const [{ status, payload }] = linkWith();

  expect({ status, payload }).toEqual({
    status: 'pending',
    payload: { linkCustomerId: 'existing', opportunity: { id: 'opportunity' } },
  });
});

test.each(['customerId', 'linkCustomerId'])(
  'linking moves a later change that names the new customer in %s',
  (name) => {
    expect(linkWith(buildChange({ payload: { [name]: 'new-customer' } }))[1].payload).toEqual({
      [name]: 'existing',
    });
  },
);

test('linking turns an edit of the new customer into a conflict on the linked one', () => {
  const edit = buildChange({ entity: 'customers', op: 'update', recordId: 'new-customer' });

  expect(linkWith(edit)[1]).toMatchObject({ recordId: 'existing', baseVersion: 0 });
});

test('linking keeps the id of a contact that a later change edits', () => {
  const edit = buildChange({ entity: 'contacts', op: 'update', recordId: 'contact' });

  expect(linkWith(edit)[0].payload.contactId).toBe('contact');
});

test('linking leaves unrelated changes alone', () => {
  expect(linkWith(buildChange({ payload: { customerId: 'other' } }))).toHaveLength(1);
});

test('a conversion that is already resolved is not revised again', () => {
  const resolvedChanges = allowDuplicateCustomer([conversion], conversion.id);

  expect(linkExistingCustomer(resolvedChanges, conversion.id, 'existing')).toEqual([]);
});
