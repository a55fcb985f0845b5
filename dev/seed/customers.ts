import { getData, type SignedInUser } from '../client/signIn';
import { getRelativeInstant } from './dates';
import type { DemoTeam } from './people';

const CUSTOMER_ROWS = [
  ['Borealis Logistics', 'rep', 'active', 'Transport', '18 Quay Road, Boston, MA'],
  ['Cobalt Foods', 'rep', 'active', 'Food and beverage', '240 Mill Street, Lowell, MA'],
  ['Everest Build', 'rep', 'active', 'Construction', '7 Granite Way, Quincy, MA'],
  ['Harbor Marine', 'rep', 'prospect', 'Shipping', '3 Pier Lane, Gloucester, MA'],
  ['Norrland Timber', 'rep', 'prospect', 'Forestry', '915 Ridge Road, Bangor, ME'],
  ['Alder Clinics', 'rep', 'prospect', 'Healthcare', '52 Elm Avenue, Cambridge, MA'],
  ['Juniper Hotels', 'rep', 'at_risk', 'Hospitality', '101 Beacon Street, Boston, MA'],
  ['Pinewood Schools', 'rep', 'churned', 'Education', '44 Academy Drive, Concord, NH'],
  ['Summit Outfitters', 'colleague', 'active', 'Retail', '12 Main Street, Burlington, VT'],
  ['Kestrel Energy', 'colleague', 'active', 'Utilities', '600 Turbine Park, Worcester, MA'],
  ['Lakeside Dairy', 'colleague', 'prospect', 'Agriculture', '88 Creamery Road, Stowe, VT'],
  ['Orion Print Works', 'colleague', 'at_risk', 'Manufacturing', '29 Foundry Street, Providence, RI'],
  ['Meridian Pharma', 'northBRep', 'active', 'Healthcare', '310 Science Park, New Haven, CT'],
  ['Café Montaña Roasters', 'northBRep', 'active', 'Food and beverage', '75 Canal Street, Hartford, CT'],
  ['Atlas Steel', 'northBRep', 'prospect', 'Manufacturing', '1400 River Road, Albany, NY'],
  ['Willow Garden Centers', 'newRep', 'prospect', 'Retail', '9 Orchard Lane, Syracuse, NY'],
  ['Tidewater Freight', 'newRep', 'active', 'Transport', '220 Dock Street, Newark, NJ'],
  ['Magnolia Textiles', 'southRep', 'active', 'Manufacturing', '58 Cotton Row, Savannah, GA'],
  ['Gulf Coast Solar', 'southRep', 'prospect', 'Utilities', '730 Bayshore Drive, Tampa, FL'],
  ['Redbud Markets', 'southRep', 'active', 'Retail', '415 Peachtree Street, Atlanta, GA'],
] as const;

export interface DemoCustomer {
  id: string;
  name: string;
  owner: SignedInUser;
}

export type DemoCustomerName = (typeof CUSTOMER_ROWS)[number][0];
export type DemoCustomers = Record<DemoCustomerName, DemoCustomer>;

export async function seedCustomers(team: DemoTeam): Promise<DemoCustomers> {
  const customers = await Promise.all(
    CUSTOMER_ROWS.map(async ([name, ownerKey, lifecycle, industry, address], index) => {
      const owner = team[ownerKey];
      // The numbers 555-0100 to 555-0199 are reserved for fiction.
      const phone = `+1 617 555 0${100 + index}`;
      const occurredAt = getRelativeInstant(-200 - 7 * index);
      const body = { name, lifecycle, industry, address, phone, occurredAt };
      const { id } = await getData(owner.api.POST('/customers', { body }));
      return [name, { id, name, owner }] as const;
    }),
  );
  return Object.fromEntries(customers) as DemoCustomers;
}
