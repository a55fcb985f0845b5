import { createFakeCompany } from '@/dev/testing/fakeCompany';
import { createTestOpportunity } from '@/dev/testing/opportunities';

import { countStaleDays, createOpportunityMatcher } from '../opportunityFilters';
import { buildOpportunityInput, buildOpportunitySchema, pickOpportunityChanges } from '../opportunityForm';
import { buildOpportunityParams, NO_PIPELINE_FILTERS, type PipelineFilters } from '../pipelineFilters';
import { countDaysByStageId, isResultLocked, sortStages } from '../stageRules';

const TIME_ZONE = 'America/New_York';
const team = createFakeCompany();
const stages = sortStages(team.server.tables.stages.values());
const [, manager, rep] = team.server.tables.users.values();

beforeEach(() => jest.useFakeTimers({ now: new Date('2024-04-20T16:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2024-04-01T03:59:00Z', true],
  ['2024-04-01T04:00:00Z', false],
])("a win at %s is locked for a rep: %s, by the company's time zone", async (occurredAt, isLocked) => {
  const opportunity = await createTestOpportunity(team, 'Won', { occurredAt });

  expect(isResultLocked(rep, opportunity, TIME_ZONE)).toBe(isLocked);
});

test.each([
  ['2024-04-06T04:00:00Z', null],
  ['2024-04-06T03:59:00Z', 15],
])(
  'the stale flag and the stale filter agree on a last activity at %s',
  async (occurredAt, expectedDayCount) => {
    const opportunity = await createTestOpportunity(team, 'Discovery', { occurredAt });

    expect(countStaleDays(opportunity, stages[0], TIME_ZONE)).toBe(expectedDayCount);
    expect(createOpportunityMatcher({ isStale: true }, stages, TIME_ZONE)(opportunity)).toBe(
      expectedDayCount !== null,
    );
  },
);

test('the days of repeated visits to a stage add up', async () => {
  const { Discovery, Proposal } = team.stageIds;
  const { id } = await createTestOpportunity(team, 'Discovery', { occurredAt: '2024-04-01T16:00:00Z' });
  const moveTo = (stageId: string, version: number, occurredAt: string) =>
    team.admin.api.updateRecord('opportunities', id, { stageId, version, occurredAt });
  await moveTo(Proposal, 1, '2024-04-04T16:00:00Z');
  const opportunity = await moveTo(Discovery, 2, '2024-04-14T16:00:00Z');

  const dayCounts = countDaysByStageId(opportunity, [...team.server.tables.stageChanges.values()], TIME_ZONE);

  expect(Object.fromEntries(dayCounts)).toEqual({ [Discovery]: 9, [Proposal]: 10 });
});

test.each<[Partial<PipelineFilters>, object]>([
  [{ closePeriod: 'quarter' }, { closeDateFrom: '2024-04-01', closeDateTo: '2024-06-30' }],
  [{ closePeriod: 'overdue' }, { isOpen: true, expectedCloseTo: '2024-04-19' }],
])('the route filters %j become the parameters %j', (filters, expectedParams) => {
  expect(buildOpportunityParams({ ...NO_PIPELINE_FILTERS, ...filters }, manager, [], '2024-04-20')).toEqual(
    expectedParams,
  );
});

describe('form', () => {
  const line = { productId: 'product', name: 'Sensor', quantity: '1000.125', unitPrice: '1200.50' };

  test.each(['en-US', 'es-ES', 'de-DE', 'fr-FR'])(
    'an untouched form in %s changes nothing',
    async (locale) => {
      const opportunity = await createTestOpportunity(team, 'Discovery', { lineItems: [line] });

      const values = buildOpportunitySchema('USD', locale).parse(buildOpportunityInput(opportunity, locale));

      expect(pickOpportunityChanges(opportunity, values)).toEqual({});
    },
  );

  test.each([
    ['0', 'invalid_quantity'],
    ['many', 'invalid_quantity'],
    ['1.0005', 'too_many_decimals'],
    ['2000000', 'too_large'],
  ])('the quantity %s is refused with %s', async (quantity, message) => {
    const input = buildOpportunityInput(await createTestOpportunity(team), 'en-US');

    const { error } = buildOpportunitySchema('USD', 'en-US').safeParse({
      ...input,
      lineItems: [{ ...line, quantity }],
    });

    expect(error?.issues[0]).toMatchObject({ path: ['lineItems', 0, 'quantity'], message });
  });
});
