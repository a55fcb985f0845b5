/** The rules of stage moves. `opportunities/stage_rules.py` on the server enforces the same ones. */
import type { Opportunity, Stage, StageChange, User } from '@/services/api/types';

import { countDaysBetween, getDayOfInstant, getToday } from './dates';
import { hasManagerRights } from './scope';

export type ChecklistField = Stage['requiredFields'][number] | 'lostReason';

export const DEFAULT_STALE_DAYS = 14;
export const REQUIRABLE_FIELDS = ['amount', 'expectedClose', 'lineItems'] as const;
const CHECKLIST_FIELDS: ChecklistField[] = [...REQUIRABLE_FIELDS, 'lostReason'];

type ChecklistValues = Pick<Opportunity, 'amount' | 'expectedClose' | 'lostReason'> & {
  lineItems: unknown[];
};

/** Pipeline order: the open stages, then won, then lost. */
export function sortStages(stages: Iterable<Stage>): Stage[] {
  return [...stages].sort((first, second) => first.order - second.order);
}

export function getOpenStages(stages: Stage[]): Stage[] {
  return stages.filter((stage) => stage.kind === 'open');
}

/** The fields that any of `stages` requires. */
export function getChecklistFields(stages: Stage[]): ChecklistField[] {
  return CHECKLIST_FIELDS.filter((field) =>
    stages.some((stage) =>
      field === 'lostReason' ? stage.kind === 'lost' : stage.requiredFields.includes(field),
    ),
  );
}

export function isFieldFilled(values: ChecklistValues, field: ChecklistField): boolean {
  if (field === 'amount') return Number(values.amount) > 0;
  if (field === 'lineItems') return values.lineItems.length > 0;
  return Boolean(values[field]?.trim());
}

export function findMissingFields(values: ChecklistValues, stages: Stage[]): ChecklistField[] {
  return getChecklistFields(stages).filter((field) => !isFieldFilled(values, field));
}

/** The stage that one step from the opportunity's own leads to, on the way to `destination`. */
export function getStepTowards(stages: Stage[], opportunity: Opportunity, destination: Stage): Stage {
  if (destination.kind === 'lost') return destination;
  if (opportunity.closedAt) return getReopenStage(stages, opportunity);
  const index = stages.findIndex(({ id }) => id === opportunity.stageId);
  return stages[index + Math.sign(destination.order - (stages[index]?.order ?? -1))];
}

export function isRefusedSkip(
  user: User,
  stages: Stage[],
  opportunity: Opportunity,
  destination: Stage,
): boolean {
  return !hasManagerRights(user) && getStepTowards(stages, opportunity, destination).id !== destination.id;
}

export function getReopenStage(stages: Stage[], opportunity: Opportunity): Stage {
  const openStages = getOpenStages(stages);
  return openStages.find(({ id }) => id === opportunity.lastOpenStageId) ?? openStages[openStages.length - 1];
}

/** The stages that "Mark won" enters: for a rep, every remaining one. */
export function getStagesToWin(user: User, stages: Stage[], opportunity: Opportunity): Stage[] {
  const nextIndex = stages.findIndex(({ id }) => id === opportunity.stageId) + 1;
  return stages
    .slice(nextIndex)
    .filter(({ kind }) => kind === 'won' || (kind === 'open' && !hasManagerRights(user)));
}

/** Any opportunity that a manager can read is theirs to write. */
export function canEditOpportunity(user: User, opportunity: Opportunity): boolean {
  return hasManagerRights(user) || opportunity.ownerId === user.id;
}

/** Once the month of `closedAt` has ended, a rep cannot reopen, delete or change the amount. */
export function isResultLocked(user: User, { closedAt }: Opportunity, timeZone: string): boolean {
  if (!closedAt || hasManagerRights(user)) return false;
  return getDayOfInstant(closedAt, timeZone) < `${getToday(timeZone).slice(0, 'YYYY-MM'.length)}-01`;
}

export function canMoveOpportunity(user: User, opportunity: Opportunity, timeZone: string): boolean {
  return canEditOpportunity(user, opportunity) && !isResultLocked(user, opportunity, timeZone);
}

/** Calendar days spent in each stage, added up over all visits. `changes` are oldest first. */
export function countDaysByStageId(
  opportunity: Opportunity,
  changes: StageChange[],
  timeZone: string,
): Map<string, number> {
  const dayCounts = new Map<string, number>();
  function addVisit(stageId: string, enteredAt: string, leftOn: string): void {
    const dayCount = Math.max(0, countDaysBetween(getDayOfInstant(enteredAt, timeZone), leftOn));
    dayCounts.set(stageId, (dayCounts.get(stageId) ?? 0) + dayCount);
  }
  changes.forEach((change, index) =>
    addVisit(
      change.fromStageId,
      changes[index - 1]?.occurredAt ?? opportunity.createdAt,
      getDayOfInstant(change.occurredAt, timeZone),
    ),
  );
  if (!opportunity.closedAt) addVisit(opportunity.stageId, opportunity.stageEnteredAt, getToday(timeZone));
  return dayCounts;
}
