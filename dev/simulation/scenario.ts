/** Random sequences of what three users, an admin and the network do. */
import fc from 'fast-check';

import type { TestTeam } from '../testing/fakeCompany';
import { NETWORK_FAULTS, STORAGE_FAULTS } from './faults';
import type { SimulatedPhone } from './SimulatedPhone';

const STEP_WEIGHTS = {
  createCustomer: 1,
  createLead: 1,
  edit: 5,
  openForm: 2,
  saveForm: 2,
  reassign: 1,
  sync: 5,
  startSync: 3,
  signal: 5,
  keepMine: 2,
  useTheirs: 1,
  injectFault: 6,
  restart: 1,
  moveRep: 1,
};

type StepKind = keyof typeof STEP_WEIGHTS;

const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([kind, weight]) => ({
      weight,
      arbitrary: fc.constant(kind as StepKind),
    })),
  ),
  phoneIndex: fc.nat(2),
  choice: fc.nat(5),
  fault: fc.record({
    kind: fc.constantFrom(...NETWORK_FAULTS, ...STORAGE_FAULTS),
    delay: fc.nat(5),
    writtenMask: fc.nat(255),
  }),
});

export const scenarioArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function moveRep({ admin, rep, northAId, southId }: TestTeam): Promise<void> {
  const { version, territoryIds } = await admin.api.getRecord('users', rep.id);
  await admin.api.updateRecord('users', rep.id, {
    version,
    territoryIds: [territoryIds.includes(southId) ? northAId : southId],
  });
}

export async function runStep(
  { kind, phoneIndex, choice, fault }: Step,
  marker: string,
  phones: SimulatedPhone[],
  team: TestTeam,
): Promise<void> {
  const phone = phones[phoneIndex];
  const manager = phones[2];
  for (const crashedPhone of phones.filter(({ injector }) => injector.hasCrashed))
    await crashedPhone.restart();
  switch (kind) {
    case 'createCustomer':
      return phone.create('customers', marker);
    case 'createLead':
      return phone.create('leads', marker);
    case 'edit':
      phone.startEditing(choice);
      return phone.saveForm(marker);
    case 'openForm':
      return phone.startEditing(choice);
    case 'saveForm':
      return phone.saveForm(marker);
    case 'reassign':
      return manager.reassign(choice, phone.user.id);
    case 'sync':
      return phone.workspace.sync.syncNow();
    case 'startSync':
      return void phone.workspace.sync.syncNow();
    case 'signal':
      return phone.workspace.sync.syncNow('recent');
    case 'keepMine':
    case 'useTheirs':
      return phone.resolveBlockedChange(kind === 'keepMine');
    case 'injectFault':
      return void phone.injector.faults.push({ ...fault });
    case 'restart':
      return phone.restart();
    case 'moveRep':
      return moveRep(team);
  }
}
