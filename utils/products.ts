import type { Product } from '@/services/api/types';

/** Codes are unique within a company, whatever their case. */
export function isProductCodeTaken(products: Product[], code: string, ownId: string | undefined): boolean {
  return products.some(
    (product) => product.id !== ownId && product.code.toLowerCase() === code.toLowerCase(),
  );
}
