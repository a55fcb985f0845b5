import type { EditableEntity } from '../../api/types';
import { contactRules } from './contactRules';
import { customerRules } from './customerRules';
import type { EntityRules } from './EntityRules';

export const RULES_BY_ENTITY: { [E in EditableEntity]?: EntityRules<E> } = {
  contacts: contactRules,
  customers: customerRules,
};
