import { getData } from '../client/signIn';
import type { DemoCompany } from './seedCompany';

const CONTACTS = [
  ['Borealis Logistics', 'Ines Duarte', 'Fleet director'],
  ['Borealis Logistics', 'Peter Novak', 'Finance manager'],
  ['Cobalt Foods', 'Hana Sato', 'Head of operations'],
  ['Alder Clinics', 'Grace Mbeki', 'Procurement lead'],
  ['Juniper Hotels', 'Marco Bianchi', 'General manager'],
  ['Kestrel Energy', 'Amara Diallo', 'Site engineer'],
  ['Meridian Pharma', 'Jonas Berg', 'Quality manager'],
  ['Tidewater Freight', 'Elena Petrova', 'Dispatch supervisor'],
  ['Magnolia Textiles', 'Samuel Reed', 'Owner'],
] as const;

const DOCUMENTS = [
  ['Borealis Logistics', 'Fleet tracking quote', 'fleet-tracking-quote.pdf'],
  ['Borealis Logistics', 'Depot pilot contract', 'depot-pilot-contract.pdf'],
  ['Cobalt Foods', 'Cold-chain proposal', 'cold-chain-proposal.pdf'],
] as const;

export async function seedContacts(demo: DemoCompany): Promise<void> {
  for (const [index, [customerName, name, title]] of CONTACTS.entries()) {
    const { id: customerId, owner } = demo.customers[customerName];
    const email = `${name.toLowerCase().replace(' ', '.')}@example.com`;
    await getData(
      owner.api.POST('/contacts', {
        body: { customerId, name, title, email, phone: `+1 617 555 015${index}` },
      }),
    );
  }
  for (const [customerName, title, fileName] of DOCUMENTS) {
    const { id: customerId, owner } = demo.customers[customerName];
    await getData(
      owner.api.POST('/documents', {
        body: { customerId, title, url: `https://files.example.com/${fileName}` },
      }),
    );
  }
}
