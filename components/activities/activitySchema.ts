import * as z from 'zod/mini';

import type { Activity } from '@/services/api/types';
import {
  ACTIVITY_TYPES,
  CALL_OUTCOMES,
  MAX_REP_BACKDATING_DAYS,
  MAX_SUBJECT_LENGTH,
} from '@/utils/activities';
import { moment } from '@/utils/moment';
import { buildOptionalText, buildRequiredText, MAX_NOTES_LENGTH, requiredChoice } from '@/utils/validation';

const optionalChoice = z.nullable(z.string());

function findCompletionTimeError(completedAt: string | null, hasManagerRights: boolean): string | null {
  if (moment().isBefore(completedAt)) return 'completed_in_future';
  const isTooEarly = moment().subtract(MAX_REP_BACKDATING_DAYS, 'days').isAfter(completedAt);
  return isTooEarly && !hasManagerRights ? 'completed_too_early' : null;
}

/** `activity` is the one being edited. A checked-out visit must keep a result. */
export function buildActivitySchema(activity: Activity | undefined, hasManagerRights: boolean) {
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
    result: (activity?.checkOutAt ? buildRequiredText : buildOptionalText)(MAX_NOTES_LENGTH),
  });
  const checkLoggedActivity = z.superRefine<z.output<typeof fields>>((values, context) => {
    if (activity || !values.done) return;
    const message = findCompletionTimeError(values.completedAt, hasManagerRights);
    if (message) context.addIssue({ code: 'custom', path: ['completedAt'], message });
    if (values.type === 'call' && values.outcome === null)
      context.addIssue({ code: 'custom', path: ['outcome'], message: 'required' });
  });
  return z.pipe(
    fields.check(checkLoggedActivity),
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
