import * as z from 'zod/mini';

import { ACTIVITY_TYPES, CALL_OUTCOMES, MAX_SUBJECT_LENGTH } from '@/utils/activities';
import { buildOptionalText, buildRequiredText, MAX_NOTES_LENGTH, requiredChoice } from '@/utils/validation';

const optionalChoice = z.nullable(z.string());

/** A checked-out visit must keep a result. */
export function buildActivitySchema(isResultRequired: boolean) {
  const fields = z.object({
    type: z.enum(ACTIVITY_TYPES),
    subject: buildRequiredText(MAX_SUBJECT_LENGTH),
    dueAt: optionalChoice,
    notes: buildOptionalText(MAX_NOTES_LENGTH),
    customerId: optionalChoice,
    opportunityId: optionalChoice,
    leadId: optionalChoice,
    ownerId: requiredChoice,
    done: z.boolean(),
    completedAt: optionalChoice,
    outcome: z.nullable(z.enum(CALL_OUTCOMES)),
    result: (isResultRequired ? buildRequiredText : buildOptionalText)(MAX_NOTES_LENGTH),
  });
  return z.pipe(
    fields,
    z.transform((values) => ({
      ...values,
      outcome: values.type === 'call' ? values.outcome : null,
      result: values.result || null,
    })),
  );
}

type ActivitySchema = ReturnType<typeof buildActivitySchema>;

export type ActivityInput = z.input<ActivitySchema>;
export type ActivityValues = z.output<ActivitySchema>;
