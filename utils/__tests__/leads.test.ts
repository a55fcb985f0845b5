import type { Lead } from '@/services/api/types';

import { createLeadIndex } from '../duplicates';
import { compareByDueTime } from '../leads';

const NO_DETAILS = { name: '', company: '', phone: '', email: '' };
const OMAR = {
  name: 'Omar Haddad',
  company: 'Cobalt',
  phone: '(202) 555-0101 ext. 4',
  email: 'Omar@example.com',
};

test('the due order puts dated leads first, then the newest', () => {
  const leads = [
    { id: 'older', dueAt: null, createdAt: '2030-01-01T00:00:00Z' },
    { id: 'later', dueAt: '2030-03-02T00:00:00Z', createdAt: '2030-01-02T00:00:00Z' },
    { id: 'newer', dueAt: null, createdAt: '2030-01-03T00:00:00Z' },
    { id: 'sooner', dueAt: '2030-03-01T00:00:00Z', createdAt: '2030-01-01T00:00:00Z' },
  ] as Lead[];

  expect(leads.sort(compareByDueTime).map(({ id }) => id)).toEqual(['sooner', 'later', 'newer', 'older']);
});

test.each([
  { phone: '+1 202 555 0101' },
  { email: 'omar@EXAMPLE.com' },
  { name: ' omar  haddad' },
  { name: 'Omar Haddad', company: 'COBALT' },
])('the lead index matches %j', (details) => {
  expect(createLeadIndex([OMAR], 'US').findMatches({ ...NO_DETAILS, ...details })).toEqual([OMAR]);
});

test.each([{}, { phone: '(303) 555-0101' }, { name: 'Omar' }, { name: 'Omar Haddad', company: 'Alder' }])(
  'the lead index does not match %j',
  (details) => {
    expect(createLeadIndex([OMAR], 'US').findMatches({ ...NO_DETAILS, ...details })).toEqual([]);
  },
);

test('a placeholder phone matches nothing', () => {
  const index = createLeadIndex([{ ...OMAR, phone: '000' }], 'US');

  expect(index.findMatches({ ...NO_DETAILS, phone: '000' })).toEqual([]);
});
