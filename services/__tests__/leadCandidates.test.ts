import { createLeadIndex } from '@/utils/duplicates';

import type { AddressBookEntry } from '../device/addressBook';
import { buildLeadCandidates, isAlreadyLead } from '../leadCandidates';

function buildCandidate(values: Partial<AddressBookEntry>) {
  return buildLeadCandidates([{ id: '1', name: 'Omar', company: '', phones: [], emails: [], ...values }])[0];
}

test('further phones and an invalid email go into the notes', () => {
  const { values } = buildCandidate({
    phones: ['202 555 0101', '202 555 0102'],
    emails: ['omar@', 'omar@example.com'],
  });

  expect(values).toMatchObject({
    phone: '202 555 0101',
    email: 'omar@example.com',
    notes: '202 555 0102\nomar@',
  });
});

test('a contact without a name takes that of its company', () => {
  expect(buildCandidate({ name: '', company: 'Cobalt' }).values.name).toBe('Cobalt');
});

test('an empty contact is left out', () => {
  expect(buildCandidate({ name: ' ' })).toBeUndefined();
});

test('a long name is truncated between characters', () => {
  expect(buildCandidate({ name: `${'a'.repeat(119)}😀` }).values.name).toBe('a'.repeat(119));
});

test('the same name with another phone is not already a lead', () => {
  const index = createLeadIndex([buildCandidate({ phones: ['202 555 0101'] }).values], 'US');

  expect(isAlreadyLead(index, buildCandidate({ phones: ['202 555 0199'] }))).toBe(false);
});

test('a colleague with the same phone is not already a lead', () => {
  const index = createLeadIndex([buildCandidate({ phones: ['202 555 0101'] }).values], 'US');

  expect(isAlreadyLead(index, buildCandidate({ name: 'Lena', phones: ['202 555 0101'] }))).toBe(false);
});
