import type { TestCompany } from '@/dev/client/companies';
import { getRelativeDate } from '@/dev/seed/dates';
import { findPeriod } from '@/utils/periods';

import { getData } from './fixtures';

const NAME_LENGTH = 120;
const STAGE_NAME_LENGTH = 60;

function padName(name: string, length = NAME_LENGTH): string {
  return name.padEnd(length, ' and international refrigerated distribution').trim();
}

/** Gives `company` a sale whose names have the maximum length and whose amounts have nine digits. */
export async function addLongestSale({ admin, rep, northId, northAId }: TestCompany) {
  const { api } = admin;
  const { items: stages } = await getData(api.GET('/stages', { params: { query: { sort: 'order' } } }));
  const stageBody = { version: 1, name: padName('Discovery', STAGE_NAME_LENGTH) };
  await getData(api.PATCH('/stages/{id}', { params: { path: { id: stages[0].id } }, body: stageBody }));
  const repParams = { path: { id: rep.id } };
  const { version } = await getData(api.GET('/users/{id}', { params: repParams }));
  const displayName = padName('Maximiliana-Guadalupe Fernández');
  await getData(api.PATCH('/users/{id}', { params: repParams, body: { version, displayName } }));

  const customer = await getData(rep.api.POST('/customers', { body: { name: padName('Borealis') } }));
  const productBody = {
    code: 'GPS-200-EU-4G-LONG-RANGE',
    name: padName('Tracker'),
    unitPrice: '123456789.5',
  };
  const product = await getData(api.POST('/products', { body: productBody }));
  const body = { customerId: customer.id, ownerId: rep.id, title: padName('Fleet tracking') };
  const lineItems = [{ productId: product.id, quantity: '7' }];
  const opportunity = await getData(
    api.POST('/opportunities', { body: { ...body, lineItems, expectedClose: getRelativeDate(0) } }),
  );
  const wonStageId = stages.find(({ kind }) => kind === 'won')?.id;
  await getData(
    api.POST('/opportunities', { body: { ...body, amount: '234567890.25', stageId: wonStageId } }),
  );
  await getData(
    api.POST('/opportunities', { body: { ...body, amount: '5000', currency: 'EUR', stageId: wonStageId } }),
  );

  const period = findPeriod('quarter', getRelativeDate(0));
  const parent = await getData(
    api.POST('/targets', { body: { ...period, territoryId: northId, amount: '999999999' } }),
  );
  const share = {
    territoryId: northAId,
    ownerUserId: rep.id,
    parentTargetId: parent.id,
    amount: '888888888',
  };
  await getData(api.POST('/targets', { body: { ...period, ...share } }));
  return { opportunityId: opportunity.id, productId: product.id };
}
