import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';

import type { Stage } from '@/services/api/types';
import { buildOptionalAmount, buildRequiredText, requiredChoice } from '@/utils/validation';

export interface ConversionFormValues {
  customer: { name: string; territoryId: string | null };
  opportunity: { title: string; amount: string; expectedClose: string | null };
}

interface ConversionRequirements {
  isLinking: boolean;
  hasOpportunity: boolean;
  isTerritoryRequired: boolean;
  /** What the first stage requires of a new opportunity. */
  requiredFields: Stage['requiredFields'];
  currency: string;
  locale: string;
}

/** A part of the form that is hidden keeps its input, and is neither validated nor saved. */
function buildHiddenPart<Input>() {
  return z.pipe(
    z.custom<Input>(),
    z.transform(() => null),
  );
}

export function buildConversionSchema(requirements: ConversionRequirements) {
  const { isLinking, hasOpportunity, isTerritoryRequired, requiredFields, currency, locale } = requirements;
  const optionalChoice = z.nullable(z.string());
  const customer = z.object({
    name: buildRequiredText(),
    territoryId: isTerritoryRequired ? requiredChoice : optionalChoice,
  });
  const opportunity = z.object({
    title: buildRequiredText(),
    amount: buildOptionalAmount(currency, locale).check(
      z.refine((amount) => !requiredFields.includes('amount') || Number(amount) > 0, 'required'),
    ),
    expectedClose: requiredFields.includes('expectedClose') ? requiredChoice : optionalChoice,
  });
  return z.object({
    customer: isLinking ? buildHiddenPart<ConversionFormValues['customer']>() : customer,
    opportunity: hasOpportunity ? opportunity : buildHiddenPart<ConversionFormValues['opportunity']>(),
  });
}

export type ConversionFormOutput = z.output<ReturnType<typeof buildConversionSchema>>;
export type ConversionControl = Control<ConversionFormValues, unknown, ConversionFormOutput>;
