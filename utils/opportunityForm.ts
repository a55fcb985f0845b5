/** The values of the opportunity form and of the stage checklist, and their conversion to a request. */
import Big from 'big.js';
import * as z from 'zod/mini';

import type { Opportunity, UpdatePayload } from '@/services/api/types';

import { computeLineTotal, formatQuantity, buildQuantitySchema, buildUnitPriceSchema } from './lineItems';
import { formatAmount, MAX_AMOUNT, parseAmount } from './money';
import { pickChangedFields } from './records';
import {
  buildOptionalAmount,
  buildOptionalText,
  buildRequiredText,
  MAX_MEDIUM_TEXT_LENGTH,
  optionalPercent,
  requiredChoice,
} from './validation';

export function buildOpportunitySchema(currency: string, locale: string) {
  const line = z.object({
    productId: z.string(),
    name: z.string(),
    quantity: buildQuantitySchema(locale),
    unitPrice: buildUnitPriceSchema(locale),
  });
  return z.object({
    title: buildRequiredText(),
    customerId: requiredChoice,
    amount: buildOptionalAmount(currency, locale),
    currency: z.string(),
    lineItems: z.array(line),
    expectedClose: z.nullable(z.string()),
    probability: optionalPercent,
    lostReason: z.pipe(
      buildOptionalText(MAX_MEDIUM_TEXT_LENGTH),
      z.transform((text) => text || null),
    ),
    stageId: z.nullable(z.string()),
    ownerId: requiredChoice,
  });
}

type OpportunitySchema = ReturnType<typeof buildOpportunitySchema>;
export type OpportunityInput = z.input<OpportunitySchema>;
export type OpportunityOutput = z.output<OpportunitySchema>;

export const EMPTY_OPPORTUNITY_INPUT = {
  title: '',
  amount: '',
  lineItems: [],
  expectedClose: null,
  probability: '',
  lostReason: '',
  stageId: null,
} satisfies Partial<OpportunityInput>;

export function buildOpportunityInput(opportunity: Opportunity, locale: string): OpportunityInput {
  const { title, customerId, amount, currency, expectedClose, stageId, ownerId } = opportunity;
  return {
    ...{ title, customerId, currency, expectedClose, stageId, ownerId },
    amount: amount === null ? '' : formatAmount(amount, currency, locale),
    lineItems: opportunity.lineItems.map((line) => ({
      ...line,
      quantity: formatQuantity(line.quantity, locale),
      unitPrice: formatAmount(line.unitPrice, currency, locale),
    })),
    probability: String(opportunity.probability),
    lostReason: opportunity.lostReason ?? '',
  };
}

/** The total of the lines as typed so far. A value that does not parse counts as 0. */
export function computeTypedTotal(
  lines: OpportunityInput['lineItems'],
  currency: string,
  locale: string,
): string {
  const parsedLines = lines.map(({ quantity, unitPrice }) => ({
    quantity: parseAmount(quantity, locale) ?? '0',
    unitPrice: parseAmount(unitPrice, locale) ?? '0',
  }));
  return computeLineTotal(parsedLines, currency);
}

/** The amount as typed so far: the total of the lines, where there are any. */
export function readTypedAmount(
  { amount, currency, lineItems }: OpportunityInput,
  locale: string,
): string | null {
  return lineItems.length > 0 ? computeTypedTotal(lineItems, currency, locale) : parseAmount(amount, locale);
}

export function isAmountTooLarge(amount: string | null): boolean {
  return Big(amount ?? 0).gt(MAX_AMOUNT);
}

/** The fields of a PATCH that differ from `opportunity`. With lines, the server derives the amount. */
export function pickOpportunityChanges(
  opportunity: Opportunity,
  { title, amount, currency, lineItems, expectedClose, probability, lostReason }: OpportunityOutput,
): UpdatePayload<'opportunities'> {
  // The server pads amounts to two decimals, and parsed text has no padding.
  const original = {
    ...opportunity,
    amount: opportunity.amount && Big(opportunity.amount).toFixed(),
    lineItems: opportunity.lineItems.map(({ productId, name, quantity, unitPrice }) => ({
      productId,
      name,
      quantity,
      unitPrice: Big(unitPrice).toFixed(),
    })),
  };
  return pickChangedFields(original, {
    ...{ title, currency, lineItems, expectedClose, lostReason },
    ...(lineItems.length === 0 && { amount }),
    probability: probability ?? opportunity.probability,
  });
}
