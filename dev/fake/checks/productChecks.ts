import { isProductCodeTaken } from '@/utils/products';

import { createRuleError, type FakeRequest } from '../FakeRequest';
import type { EntityChecks } from './EntityChecks';

function checkCodeIsUnused(code: string, productId: string | undefined, { draft }: FakeRequest): void {
  if (isProductCodeTaken(draft.list('products'), code, productId)) {
    throw createRuleError('duplicate_product_code', { code: 'duplicate_product_code' });
  }
}

export const productChecks: EntityChecks<'products'> = {
  checkCreate: ({ id, code }, request) => checkCodeIsUnused(code, id, request),
  checkUpdate: (product, { code = product.code }, request) => checkCodeIsUnused(code, product.id, request),
};
