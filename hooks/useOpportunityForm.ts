import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldErrors, type Resolver, type UseFormReturn } from 'react-hook-form';

import {
  buildOpportunitySchema,
  isAmountTooLarge,
  readTypedAmount,
  type OpportunityInput,
  type OpportunityOutput,
} from '@/utils/opportunityForm';
import { isFieldFilled, type ChecklistField } from '@/utils/stageRules';

import { useFormat } from './useFormat';

export const REQUIRED_BY_STAGE = 'required_by_stage';

export type OpportunityForm = UseFormReturn<OpportunityInput, unknown, OpportunityOutput>;

/** The form behind the opportunity form and the stage checklist. Its rules follow the currency and the stage. */
export function useOpportunityForm(
  defaultValues: OpportunityInput,
  getRequiredFields: (input: OpportunityInput) => ChecklistField[],
): OpportunityForm {
  const { locale } = useFormat();

  const resolver: Resolver<OpportunityInput, unknown, OpportunityOutput> = async (
    input,
    context,
    options,
  ) => {
    const amount = readTypedAmount(input, locale);
    const stageErrors: FieldErrors<OpportunityInput> = Object.fromEntries(
      getRequiredFields(input)
        .filter((field) => !isFieldFilled({ ...input, amount }, field))
        .map((field) => [field, { type: 'custom', message: REQUIRED_BY_STAGE }]),
    );
    if (isAmountTooLarge(amount)) stageErrors.amount = { type: 'custom', message: 'too_large' };

    // With lines, the amount's own text is hidden, so it must not fail validation.
    const visibleInput = input.lineItems.length > 0 ? { ...input, amount: '' } : input;
    const result = await zodResolver(buildOpportunitySchema(input.currency, locale))(
      visibleInput,
      context,
      options,
    );
    const errors = { ...stageErrors, ...result.errors };
    return Object.keys(errors).length > 0 ? { values: {}, errors } : result;
  };

  return useForm({ resolver, defaultValues });
}
