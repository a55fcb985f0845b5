import type { EditableEntity } from '../../api/types';
import { activityRules } from './activityRules';
import { commentRules } from './commentRules';
import { contactRules } from './contactRules';
import { customerRules } from './customerRules';
import { documentRules } from './documentRules';
import type { EntityRules } from './EntityRules';
import { leadRules } from './leadRules';
import { opportunityRules } from './opportunityRules';
import { productRules } from './productRules';
import { stageRules } from './stageRules';
import { targetRules } from './targetRules';
import { territoryRules } from './territoryRules';
import { userRules } from './userRules';

export const RULES_BY_ENTITY: { [E in EditableEntity]?: EntityRules<E> } = {
  activities: activityRules,
  comments: commentRules,
  contacts: contactRules,
  customers: customerRules,
  documents: documentRules,
  leads: leadRules,
  opportunities: opportunityRules,
  products: productRules,
  stages: stageRules,
  targets: targetRules,
  territories: territoryRules,
  users: userRules,
};
