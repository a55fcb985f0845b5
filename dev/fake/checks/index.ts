import type { EditableEntity } from '@/services/api/types';

import { activityChecks } from './activityChecks';
import { commentChecks } from './commentChecks';
import { customerChecks } from './customerChecks';
import type { EntityChecks } from './EntityChecks';
import { leadChecks } from './leadChecks';
import { notificationChecks } from './notificationChecks';
import { opportunityChecks } from './opportunityChecks';
import { productChecks } from './productChecks';
import { stageChecks } from './stageChecks';
import { targetChecks } from './targetChecks';
import { territoryChecks, userChecks } from './teamChecks';

export const CHECKS_BY_ENTITY: { [E in EditableEntity]?: EntityChecks<E> } = {
  activities: activityChecks,
  comments: commentChecks,
  customers: customerChecks,
  leads: leadChecks,
  notifications: notificationChecks,
  opportunities: opportunityChecks,
  products: productChecks,
  stages: stageChecks,
  targets: targetChecks,
  territories: territoryChecks,
  users: userChecks,
};
